import { type ReactNode, useEffect } from "react";

import { restoreLocalSales } from "./localSales";
import { submitSale } from "./saleSubmission";
import { toApiError } from "../api/errors";
import { selectIsOnline } from "../store/connectivitySlice";
import { type AppThunk, useAppDispatch, useAppSelector } from "../store/hooks";
import { selectLoadStatus, selectNextQueuedSale } from "../store/localSalesSlice";
import { attemptEnded, attemptStarted, retryRequested, selectOutbox, uploadProgressed } from "../store/outboxSlice";

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

function calculateRetryDelay(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

function syncNextSale(): AppThunk {
  return async (dispatch, getState, { client, services }) => {
    const sale = selectNextQueuedSale(getState());
    if (sale === undefined || selectOutbox(getState()).attempt !== null) {
      return;
    }
    const attemptId = services.crypto.generateId();
    const onProgress = (fraction: number) =>
      dispatch(uploadProgressed({ attemptId, uploadedPercent: Math.round(100 * fraction) }));

    dispatch(attemptStarted({ attemptId, saleId: sale.id }));
    try {
      await dispatch(submitSale({ sale, sendRequest: client.bindToSession(), onProgress }));
      dispatch(attemptEnded({ attemptId, failureCode: null }));
    } catch (error) {
      dispatch(attemptEnded({ attemptId, failureCode: toApiError(error).code }));
    }
  };
}

/** Sends the seller's queued sales, one at a time and in order. Reconnecting or foregrounding ends a backoff. */
export function SaleOutbox({ sellerId }: { sellerId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const loadStatus = useAppSelector(selectLoadStatus);
  const nextSaleId = useAppSelector((state) => selectNextQueuedSale(state)?.id);
  const { attempt, isAwaitingRetry, failureCount } = useAppSelector(selectOutbox);
  const canSend = isOnline && attempt === null && !isAwaitingRetry;

  useEffect(() => {
    if (loadStatus === "idle") {
      void dispatch(restoreLocalSales(sellerId));
    }
  }, [dispatch, loadStatus, sellerId]);

  useEffect(() => {
    if (canSend && nextSaleId !== undefined) {
      void dispatch(syncNextSale());
    }
  }, [dispatch, canSend, nextSaleId]);

  useEffect(() => {
    if (!isAwaitingRetry) {
      return;
    }
    const timer = setTimeout(() => dispatch(retryRequested()), calculateRetryDelay(failureCount));
    return () => clearTimeout(timer);
  }, [dispatch, isAwaitingRetry, failureCount]);

  return null;
}
