import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { createIntegerSchema } from "@/src/lib/records/fields";
import type { StatisticsEvent } from "@/src/store/actions";

import { preferencesChanged } from "./preferencesSlice";

/** The server's limit for one event in one report. */
const MAX_COUNT = 1000;

/** The unsent count of each event, by its name. */
export const statisticsSchema = v.record(v.string(), createIntegerSchema(1, MAX_COUNT));

const initialState: v.InferOutput<typeof statisticsSchema> = {};

export const statisticsSlice = createSlice({
  name: "statistics",
  initialState,
  reducers: {
    eventCounted(counts, { payload: event }: PayloadAction<StatisticsEvent>) {
      counts[event] = Math.min((counts[event] ?? 0) + 1, MAX_COUNT);
    },
    countsCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(preferencesChanged, (counts, { payload }) =>
      payload.analytics === false ? initialState : counts,
    );
  },
});

export const { eventCounted, countsCleared } = statisticsSlice.actions;
