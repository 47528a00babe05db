import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type CallSettings, DEFAULT_CALL_SETTINGS } from "@/src/lib/records/callSettings";

export const callSettingsSlice = createSlice({
  name: "callSettings",
  initialState: DEFAULT_CALL_SETTINGS,
  reducers: {
    callSettingsChanged(state, action: PayloadAction<Partial<CallSettings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { callSettingsChanged } = callSettingsSlice.actions;
