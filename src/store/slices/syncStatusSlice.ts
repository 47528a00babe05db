import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import type { ApiSchemas } from "@/src/services/apiService";
import type { SyncFailure } from "@/src/store/sync/failures";

import {
  groupJoined,
  groupLeft,
  membershipRevoked,
  syncSucceeded,
  syncSwitched,
} from "./syncSlice";

export type LinkedDevice = ApiSchemas["LinkedDevice"];

interface SyncStatusState {
  /** Why the latest attempt to sync failed. */
  failure: SyncFailure | null;
  /** The group's devices, or `null` until they are loaded. */
  devices: LinkedDevice[] | null;
}

const initialState: SyncStatusState = { failure: null, devices: null };

export const syncStatusSlice = createSlice({
  name: "syncStatus",
  initialState,
  reducers: {
    syncFailed(state, action: PayloadAction<SyncFailure>) {
      state.failure = action.payload;
    },
    devicesLoaded(state, action: PayloadAction<LinkedDevice[]>) {
      state.devices = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(syncSucceeded, (state) => {
        state.failure = null;
      })
      .addMatcher(
        isAnyOf(groupJoined, groupLeft, membershipRevoked, syncSwitched),
        () => initialState,
      );
  },
});

export const { syncFailed, devicesLoaded } = syncStatusSlice.actions;
