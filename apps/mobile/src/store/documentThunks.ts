import { downloadFile } from "./downloads";
import type { AppThunk } from "./hooks";
import type { DocumentTarget, LocalDocument, SaleKey } from "./localSale";
import { selectLocalSales } from "./localSalesSlice";
import { updateDraft } from "./saleThunks";
import type { DocumentSource, PickResult } from "../device/documentPicker";
import { type Bytes, detectMime } from "../lib/documents";

/** Adds the picked file to the draft. Returns the status of `result`, or why its content was refused. */
export function attachPickResult(
  key: SaleKey,
  { kind, replacedId }: DocumentTarget,
  result: PickResult,
): AppThunk<Promise<PickResult["status"]>> {
  return async (dispatch, _getState, { saleRepository, services }) => {
    const mime = result.status === "picked" ? detectMime(result.bytes) : undefined;
    if (result.status !== "picked" || mime === undefined) {
      await dispatch(updateDraft(key, () => ({ pendingDocument: null })));
      return result.status === "picked" ? "unsupportedType" : result.status;
    }

    const id = services.crypto.generateId();
    const newDocument: LocalDocument = { id, kind, mime, sizeBytes: result.bytes.length, isUploaded: false };
    await saleRepository.writeDocument(key, id, result.bytes);
    await dispatch(
      updateDraft(key, ({ documents }) => ({
        documents: [...documents.filter((document) => document.id !== replacedId), newDocument],
        pendingDocument: null,
      })),
    );
    return "picked";
  };
}

export function captureDocument(
  key: SaleKey,
  target: DocumentTarget,
  source: DocumentSource,
): AppThunk<Promise<PickResult["status"]>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(updateDraft(key, () => ({ pendingDocument: target })));
    try {
      return await dispatch(attachPickResult(key, target, await services.documentPicker.pickDocument(source)));
    } catch (error) {
      // A stale target could receive the recovered photo of another sale.
      await dispatch(updateDraft(key, () => ({ pendingDocument: null })));
      throw error;
    }
  };
}

export function removeDocument(key: SaleKey, documentId: string): AppThunk {
  return updateDraft(key, ({ documents }) => ({ documents: documents.filter(({ id }) => id !== documentId) }));
}

/** Decrypts the document if its sale is still on the phone, and downloads it otherwise. */
export function readDocument(documentId: string): AppThunk<Promise<Bytes>> {
  return (dispatch, getState, { saleRepository }) => {
    const sale = selectLocalSales(getState()).find(({ documents }) => documents.some(({ id }) => id === documentId));
    return sale ? saleRepository.readDocument(sale, documentId) : dispatch(downloadFile(`/documents/${documentId}`));
  };
}
