import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { type Tuning, tuningSchema } from "@/src/lib/paceTuning/paceTuning";
import { idSchema } from "@/src/lib/records/fields";

export const paceTuningSchema = v.record(idSchema, tuningSchema);

/** The tuning of each pattern, by its id. It stays on this device and never changes the pattern. */
export const paceTuningSlice = createSlice({
  name: "paceTuning",
  initialState: {} as Record<string, Tuning>,
  reducers: {
    tuningChanged(state, { payload }: PayloadAction<{ patternId: string; tuning: Tuning }>) {
      state[payload.patternId] = payload.tuning;
    },
  },
});

export const { tuningChanged } = paceTuningSlice.actions;
