import { createEntityAdapter, createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import type { LocalSale } from "./localSale";
import type { StoredSales } from "./saleRepository";
import { sessionEnded, sessionStarted } from "./sessionSlice";

interface LoadState extends Pick<StoredSales, "unreadableIds"> {
  loadStatus: "idle" | "loading" | "loaded" | "failed";
}

const adapter = createEntityAdapter<LocalSale>({
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});
const { selectAll } = adapter.getSelectors();
const initialState = adapter.getInitialState<LoadState>({ loadStatus: "idle", unreadableIds: [] });

/** Mirrors the signed-in seller's rows in the sale repository. It changes only after a write has succeeded. */
export const localSalesSlice = createSlice({
  name: "localSales",
  initialState,
  reducers: {
    loadStatusChanged(state, action: PayloadAction<LoadState["loadStatus"]>) {
      state.loadStatus = action.payload;
    },
    localSalesLoaded(state, action: PayloadAction<StoredSales>) {
      adapter.setAll(state, action.payload.sales);
      state.unreadableIds = action.payload.unreadableIds;
      state.loadStatus = "loaded";
    },
    localSaleStored: adapter.setOne,
    localSaleDeleted(state, action: PayloadAction<string>) {
      adapter.removeOne(state, action.payload);
      state.unreadableIds = state.unreadableIds.filter((id) => id !== action.payload);
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState);
  },
  selectors: {
    selectLoadStatus: (state) => state.loadStatus,
    selectUnreadableSaleIds: (state) => state.unreadableIds,
    /** Sorted by `createdAt`, descending. */
    selectLocalSales: (state) => selectAll(state),
    selectLocalSale: (state, saleId: string): LocalSale | undefined => state.entities[saleId],
    selectLocalSaleCount: (state, status: LocalSale["status"]) =>
      selectAll(state).filter((sale) => sale.status === status).length,
    selectNextQueuedSale: (state) =>
      selectAll(state)
        .filter((sale) => sale.status === "pending_sync")
        .sort((first, second) => first.queueIndex - second.queueIndex)
        .at(0),
  },
});

export const { loadStatusChanged, localSalesLoaded, localSaleStored, localSaleDeleted } = localSalesSlice.actions;
export const {
  selectLoadStatus,
  selectUnreadableSaleIds,
  selectLocalSales,
  selectLocalSale,
  selectLocalSaleCount,
  selectNextQueuedSale,
} = localSalesSlice.selectors;
