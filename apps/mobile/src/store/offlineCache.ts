import { QueryStatus } from "@reduxjs/toolkit/query";

import type { api } from "../api";

type CacheEntries = ReturnType<typeof api.reducer>["queries"];

/** The queries that are written to storage. `sync/OfflineQueries` keeps them fetched. */
const PERSISTED_ENDPOINTS = new Set<string>([
  "getAdministrator",
  "getBalanceHistory",
  "getBidOffer",
  "getClientStatement",
  "getDetails",
  "getSale",
  "getSellerSummary",
  "getSlip",
  "getStatement",
  "listAssemblyPages",
  "listClientPages",
  "listInstallments",
  "listPaymentPreferences",
  "listReminders",
  "listReservationPages",
  "listSalePages",
  "listSlipPages",
] satisfies (keyof typeof api.endpoints)[]);

// Encrypted and in base64, this stays under Android's 2 MB per value and leaves most of its 6 MB to unsent sales.
export const MAX_CACHE_LENGTH = 1_200_000;

/** Returns the entries to store. Past MAX_CACHE_LENGTH, the largest are left out. */
export function selectPersistedEntries(entries: CacheEntries): Record<string, object> {
  const candidates = Object.entries(entries)
    .filter(([, entry]) => entry?.data !== undefined && PERSISTED_ENDPOINTS.has(entry.endpointName))
    .map(([key, entry]) => ({ key, entry, length: JSON.stringify(entry).length }))
    .sort((first, second) => first.length - second.length);

  const persistedEntries: Record<string, object> = {};
  let totalLength = 0;
  for (const { key, entry, length } of candidates) {
    totalLength += length;
    if (totalLength > MAX_CACHE_LENGTH) {
      break;
    }
    // RTK Query drops a pending entry on rehydration, although it holds the last good data.
    persistedEntries[key] = { ...entry, status: QueryStatus.fulfilled, error: undefined };
  }
  return persistedEntries;
}
