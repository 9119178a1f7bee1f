import type { PickResult } from "../device/documentPicker";
import { attachPickResult } from "../store/documentThunks";
import type { AppThunk } from "../store/hooks";
import { loadStatusChanged, localSalesLoaded } from "../store/localSalesSlice";
import { selectUser } from "../store/sessionSlice";

const NO_PHOTO: PickResult = { status: "cancelled" };

/** Loads the seller's stored sales, and resumes a document capture that process death interrupted. */
export function restoreLocalSales(sellerId: string): AppThunk {
  return async (dispatch, getState, { saleRepository, services }) => {
    dispatch(loadStatusChanged("loading"));
    try {
      // The pending photo is among the temporary files, and the outbox creates new ones once the sales are loaded.
      const pendingPhoto = await services.documentPicker.recoverPendingPhoto().catch(() => NO_PHOTO);
      services.temporaryFiles.deleteAll();

      const storedSales = await saleRepository.loadSales(sellerId);
      if (selectUser(getState())?.id !== sellerId) {
        return;
      }
      dispatch(localSalesLoaded(storedSales));

      const interruptedSale = storedSales.sales.find((sale) => sale.pendingDocument !== null);
      if (interruptedSale?.pendingDocument) {
        await dispatch(attachPickResult(interruptedSale, interruptedSale.pendingDocument, pendingPhoto));
      }
    } catch {
      dispatch(loadStatusChanged("failed"));
    }
  };
}
