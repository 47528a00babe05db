import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { mergeRecords } from "@/src/lib/records/mergeRecords";
import type { Pattern } from "@/src/lib/records/pattern";
import { recordsMerged } from "@/src/store/actions";

/** The user's own patterns, tombstones included. Built-in patterns are constants. */
export const patternsSlice = createSlice({
  name: "patterns",
  initialState: [] as Pattern[],
  reducers: {
    patternSaved(state, { payload: pattern }: PayloadAction<Pattern>) {
      const index = state.findIndex(({ id }) => id === pattern.id);
      if (index === -1) state.push(pattern);
      else state[index] = pattern;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(recordsMerged, (state, { payload: { records, origin } }) =>
      mergeRecords(original(state) ?? [], records.patterns, ({ id }) => id, origin),
    );
  },
});

export const { patternSaved } = patternsSlice.actions;
