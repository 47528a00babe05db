import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import type { Cat } from "@/src/lib/records/cat";
import { mergeRecord } from "@/src/lib/records/mergeRecords";
import { recordsMerged } from "@/src/store/actions";

export const catSlice = createSlice({
  name: "cat",
  initialState: null as Cat | null,
  reducers: {
    /** An edit made on this device. */
    catSaved: (_state, action: PayloadAction<Cat>) => action.payload,
    /** The cat of a joined sync group replaces the local one, whatever its `updatedAt`. */
    catAdopted: (_state, action: PayloadAction<Cat>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(recordsMerged, (state, { payload: { records, origin } }) =>
      records.cat ? mergeRecord(state && original(state), records.cat, origin) : state,
    );
  },
});

export const { catSaved, catAdopted } = catSlice.actions;
