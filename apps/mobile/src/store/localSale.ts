import type { Document, Group, QuotaReference, Reservation, ReservationQuota, Sale, SaleClient } from "../api";
import type { ApiErrorCode } from "../api/errors";

export const SALE_STEPS = ["reservation", "client", "documents", "payment", "review"] as const;
export type SaleStep = (typeof SALE_STEPS)[number];

export const REQUIRED_DOCUMENT_KINDS: Document["kind"][] = ["id_front", "address_proof"];

export type SaleStatus = LocalSale["status"] | Sale["status"];
export type SaleDocument = Omit<Document, "filename">;

export interface LocalDocument extends SaleDocument {
  isUploaded: boolean;
}

/** Where a picked file goes in a sale. */
export interface DocumentTarget {
  kind: Document["kind"];
  replacedId?: string;
}

/** A copy of the reservation's data, so that a draft does not depend on the cache. */
export interface QuotaSelection {
  reservationId: string;
  expiresAt: string;
  group: Group;
  quotas: QuotaReference[];
}

/** Why a queued sale became a draft again. */
export interface SaleRefusal {
  code: ApiErrorCode | "document_unreadable";
  documentId?: string;
}

export interface SaleKey {
  id: string;
  sellerId: string;
}

/** A sale that the server has not acknowledged. Changing this shape needs a new row version in the repository. */
export interface LocalSale extends SaleKey {
  status: "draft" | "pending_sync";
  createdAt: string;
  step: SaleStep;
  selection: QuotaSelection;
  /** As typed in a draft; validated and normalized once queued. */
  client: SaleClient;
  documents: LocalDocument[];
  /** Set while a picker is open, because Android may kill the app meanwhile. */
  pendingDocument: DocumentTarget | null;
  acceptedAt: string | null;
  /** The order in the outbox. It is a counter, because the device's clock can change. */
  queueIndex: number;
  refusal: SaleRefusal | null;
}

const RESERVATION_REFUSAL_CODES: SaleRefusal["code"][] = [
  "group_not_open",
  "quotas_not_reserved",
  "reservation_not_active",
  "reservation_not_found",
];

export function buildDraft(key: SaleKey, selection: QuotaSelection): LocalSale {
  const address = { cep: "", street: "", number: "", complement: "", district: "", city: "", uf: "" };
  return {
    ...key,
    status: "draft",
    createdAt: new Date().toISOString(),
    step: "client",
    selection,
    client: { name: "", cpf: "", email: "", phone: "", maritalStatus: null, address },
    documents: [],
    pendingDocument: null,
    acceptedAt: null,
    queueIndex: 0,
    refusal: null,
  };
}

export function calculateTotalCredit({ group, quotas }: Pick<QuotaSelection, "group" | "quotas">): number {
  return group.plan.creditValue * quotas.length;
}

/** Returns the quotas that are still reserved and that none of `localSales` takes from this reservation. */
export function listSellableQuotas(reservation: Reservation, localSales: LocalSale[]): ReservationQuota[] {
  const usedIds = localSales
    .filter(({ selection }) => selection.reservationId === reservation.id)
    .flatMap(({ selection }) => selection.quotas.map((quota) => quota.id));
  return reservation.quotas.filter((quota) => quota.status === "reserved" && !usedIds.includes(quota.id));
}

export function needsNewReservation(refusal: SaleRefusal | null): boolean {
  return refusal !== null && RESERVATION_REFUSAL_CODES.includes(refusal.code);
}

function serializeSignedTerms({ selection, client }: LocalSale): string {
  return JSON.stringify([selection.reservationId, selection.quotas, client]);
}

/** A signature covers one reservation, its quotas and the client's data, so changing any of them withdraws it. */
export function applyDraftChanges(draft: LocalSale, changes: Partial<LocalSale>): LocalSale {
  const changedDraft = { ...draft, ...changes };
  const hasSameTerms = serializeSignedTerms(draft) === serializeSignedTerms(changedDraft);
  return hasSameTerms ? changedDraft : { ...changedDraft, acceptedAt: null };
}

export function getCorrectionStep(refusal: SaleRefusal): SaleStep {
  if (needsNewReservation(refusal)) {
    return "reservation";
  }
  if (refusal.documentId !== undefined || refusal.code === "required_documents_missing") {
    return "documents";
  }
  return refusal.code === "validation_failed" ? "client" : "review";
}

/** Returns the draft that a refused sale becomes, at the step where the cause is corrected. */
export function revertToDraft(sale: LocalSale, refusal: SaleRefusal): LocalSale {
  const needsNewSignature = needsNewReservation(refusal) || refusal.code === "invalid_acceptance_time";
  return {
    ...sale,
    status: "draft",
    step: getCorrectionStep(refusal),
    // The server deletes uploads that no sale has claimed.
    documents: sale.documents.map((document) => ({ ...document, isUploaded: false })),
    acceptedAt: needsNewSignature ? null : sale.acceptedAt,
    refusal,
  };
}
