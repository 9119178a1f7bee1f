import type { AppThunk } from "./hooks";
import { applyDraftChanges, buildDraft, type LocalSale, type QuotaSelection, type SaleKey } from "./localSale";
import { localSaleDeleted, localSaleStored, selectLocalSale, selectLocalSales } from "./localSalesSlice";
import { selectUser } from "./sessionSlice";
import { saleClientSchema } from "../lib/validation";

/** A write can finish after its seller has signed out, and must not reach the next user's state. */
function publishSale(sale: LocalSale | null): AppThunk<void> {
  return (dispatch, getState) => {
    if (sale !== null && sale.sellerId === selectUser(getState())?.id) {
      dispatch(localSaleStored(sale));
    }
  };
}

export function updateLocalSale(key: SaleKey, applyChange: (sale: LocalSale) => LocalSale): AppThunk {
  return async (dispatch, _getState, { saleRepository }) =>
    dispatch(publishSale(await saleRepository.updateSale(key, applyChange)));
}

export function deleteLocalSale(key: SaleKey): AppThunk {
  return async (dispatch, _getState, { saleRepository }) => {
    await saleRepository.deleteSale(key);
    dispatch(localSaleDeleted(key.id));
  };
}

/** Leaves a queued sale unchanged, because the server may already have it. */
export function updateDraft(key: SaleKey, getChanges: (draft: LocalSale) => Partial<LocalSale>): AppThunk {
  return updateLocalSale(key, (sale) => (sale.status === "draft" ? applyDraftChanges(sale, getChanges(sale)) : sale));
}

/** Completes the wizard's first step, which creates the draft of a new sale. */
export function saveQuotaSelection(key: SaleKey, selection: QuotaSelection): AppThunk {
  return async (dispatch, getState, { saleRepository }) => {
    if (selectLocalSale(getState(), key.id)) {
      await dispatch(updateDraft(key, () => ({ selection, step: "client", refusal: null })));
      return;
    }
    const draft = buildDraft(key, selection);
    await saleRepository.createSale(draft);
    dispatch(publishSale(draft));
  };
}

/** Puts a signed draft at the end of the outbox. */
export function queueSale(key: SaleKey): AppThunk {
  return (dispatch, getState) => {
    const queueIndex = Math.max(...selectLocalSales(getState()).map((sale) => sale.queueIndex)) + 1;
    return dispatch(
      updateLocalSale(key, (sale) => {
        if (sale.acceptedAt === null) {
          throw new Error(`the sale with id=${sale.id} has no acceptedAt`);
        }
        const client = saleClientSchema.parse(sale.client);
        return { ...sale, status: "pending_sync", client, queueIndex, refusal: null };
      }),
    );
  };
}
