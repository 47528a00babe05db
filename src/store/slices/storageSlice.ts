import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type ReadFailure = "unreadable" | "newerVersion";

interface StorageState {
  isLoaded: boolean;
  readFailure: ReadFailure | null;
  hasWriteFailed: boolean;
}

const initialState: StorageState = { isLoaded: false, readFailure: null, hasWriteFailed: false };

export const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    /** Dispatched once, in the background too, when the stored state is in the store. */
    storageLoaded(state) {
      state.isLoaded = true;
      state.readFailure = null;
    },
    storageReadFailed(state, action: PayloadAction<ReadFailure>) {
      state.readFailure = action.payload;
    },
    storageWriteSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = action.payload.hasFailed;
    },
  },
});

export const { storageLoaded, storageReadFailed, storageWriteSettled } = storageSlice.actions;
