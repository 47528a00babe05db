import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Locale } from "@/src/lib/formatters";

interface Environment extends Locale {
  /** The time of the last refresh: each minute, each foreground and each background run. */
  now: number;
  timeZone: string;
}

const initialState: Environment = {
  now: 0,
  timeZone: "UTC",
  languageTag: "en-GB",
  uses24HourClock: true,
};

export const environmentSlice = createSlice({
  name: "environment",
  initialState,
  reducers: {
    environmentRefreshed: (_state, action: PayloadAction<Environment>) => action.payload,
  },
});

export const { environmentRefreshed } = environmentSlice.actions;
