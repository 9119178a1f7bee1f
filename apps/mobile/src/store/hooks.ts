import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";

import type { createRootReducer } from "./rootReducer";
import type { SaleRepository } from "./saleRepository";
import type { ApiClient } from "../api/client";
import type { DeviceServices } from "../device/services";

export interface ThunkDependencies {
  client: ApiClient;
  saleRepository: SaleRepository;
  services: DeviceServices;
  /** Resolves when every pending state change is in storage. */
  flushState(): Promise<void>;
}

type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<ThunkDispatch<RootState, ThunkDependencies, UnknownAction>>();
export const useAppSelector = useSelector.withTypes<RootState>();
