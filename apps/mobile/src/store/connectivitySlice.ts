import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
