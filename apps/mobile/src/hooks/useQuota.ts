import { skipToken } from "@reduxjs/toolkit/query";

import { type Quota, useGetClientStatementQuery, useGetStatementQuery } from "../api";
import type { ApiError } from "../api/errors";
import type { QueryResult } from "../api/queryResult";

const QUOTA_NOT_FOUND: ApiError = { code: "quota_not_found", status: 404, details: {} };

/** Reads a quota, with the server's date, from the member's statement or from that of the seller's client. */
export function useQuota(quotaId: string, clientId?: string): QueryResult<{ quota: Quota; today: string }> {
  const memberQuery = useGetStatementQuery(clientId === undefined ? undefined : skipToken);
  const clientQuery = useGetClientStatementQuery(clientId ?? skipToken);

  const query = clientId === undefined ? memberQuery : clientQuery;
  const statement = memberQuery.currentData ?? clientQuery.currentData?.statement;
  if (statement === undefined) {
    return { ...query, currentData: undefined };
  }
  const quota = statement.quotas.find(({ id }) => id === quotaId);
  return quota
    ? { ...query, currentData: { quota, today: statement.today } }
    : { ...query, currentData: undefined, error: QUOTA_NOT_FOUND };
}
