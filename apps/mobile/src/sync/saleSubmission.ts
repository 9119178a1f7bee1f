import type { DocumentUpload, Sale, SaleRequest } from "../api";
import type { SendRequest } from "../api/client";
import { isTransientError, toApiError } from "../api/errors";
import { createUploadAdapter } from "../api/uploadAdapter";
import type { AppThunk } from "../store/hooks";
import { type LocalDocument, type LocalSale, revertToDraft, type SaleRefusal } from "../store/localSale";
import { UnreadableDocumentError } from "../store/saleRepository";
import { deleteLocalSale, updateLocalSale } from "../store/saleThunks";
import { cacheSubmittedSale } from "../store/sellerCache";

interface Submission {
  sale: LocalSale;
  /** Bound to the session of the sale's seller. */
  sendRequest: SendRequest;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

function sumSizes(documents: LocalDocument[]): number {
  return documents.reduce((total, document) => total + document.sizeBytes, 0);
}

/** Returns null if the sale must stay queued, because the server may have it or may accept it later. */
function getRefusalCode(error: unknown): SaleRefusal["code"] | null {
  if (error instanceof UnreadableDocumentError) {
    return "document_unreadable";
  }
  const { code, status } = toApiError(error);
  // A proxy's error page does not tell whether the API accepted an earlier attempt. Only its 413 is final.
  const isProxyError = code === "internal_error" && status !== 413;
  return status === null || isProxyError || isTransientError(error) ? null : code;
}

function buildSaleRequest({ id, selection, documents, client, acceptedAt }: LocalSale): SaleRequest {
  if (acceptedAt === null) {
    throw new Error(`the queued sale with id=${id} has no acceptedAt`);
  }
  return {
    id,
    reservationId: selection.reservationId,
    quotaIds: selection.quotas.map((quota) => quota.id),
    documentIds: documents.map((document) => document.id),
    client,
    acceptedAt,
  };
}

function uploadDocument({ sale, sendRequest, onProgress }: Submission, { id, kind, mime }: LocalDocument): AppThunk {
  return async (dispatch, _getState, { saleRepository, services }) => {
    const fileUri = await services.temporaryFiles.createFile(await saleRepository.readDocument(sale, id), mime);
    try {
      const fields: Omit<DocumentUpload, "file"> = { id, kind };
      const adapter = createUploadAdapter(services.uploads, { fields, fileUri, onProgress });
      await sendRequest({ method: "POST", url: "/documents", adapter });
    } finally {
      services.temporaryFiles.deleteFile(fileUri);
    }

    const markUploaded = (document: LocalDocument) =>
      document.id === id ? { ...document, isUploaded: true } : document;
    await dispatch(updateLocalSale(sale, (stored) => ({ ...stored, documents: stored.documents.map(markUploaded) })));
  };
}

function postSale({ sale, sendRequest }: Submission): AppThunk {
  return async (dispatch, _getState, { flushState }) => {
    const submittedSale = await sendRequest<Sale>({ method: "POST", url: "/sales", data: buildSaleRequest(sale) });
    if (submittedSale.id !== sale.id) {
      throw new Error(`the response does not acknowledge the sale with id=${sale.id}`);
    }
    dispatch(cacheSubmittedSale(submittedSale));
    // The cache is written before the row is deleted, so that a crash between the two leaves the sale listed.
    await flushState();
    await dispatch(deleteLocalSale(sale));
  };
}

/**
 * Uploads the remaining documents, then posts the sale. Every request is idempotent, so any of them can be repeated.
 * Resolves when the sale has left the outbox, as submitted or as a draft. Rejects if it stays queued.
 */
export function submitSale(submission: Submission): AppThunk {
  return async (dispatch) => {
    const { sale } = submission;
    const remainingDocuments = sale.documents.filter((document) => !document.isUploaded);
    let currentDocument: LocalDocument | undefined;

    try {
      for (const [index, document] of remainingDocuments.entries()) {
        currentDocument = document;
        const remainingBytes = sumSizes(remainingDocuments.slice(index));
        const onProgress = (fraction: number): void =>
          submission.onProgress(1 - (remainingBytes - fraction * document.sizeBytes) / sumSizes(sale.documents));
        onProgress(0);
        await dispatch(uploadDocument({ ...submission, onProgress }, document));
      }
      currentDocument = undefined;
      submission.onProgress(1);
      await dispatch(postSale(submission));
    } catch (error) {
      const code = getRefusalCode(error);
      if (code === null) {
        throw error;
      }
      const refusal = { code, documentId: currentDocument?.id };
      await dispatch(updateLocalSale(sale, (storedSale) => revertToDraft(storedSale, refusal)));
    }
  };
}
