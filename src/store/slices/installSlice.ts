import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { idSchema } from "@/src/lib/records/fields";

/** `null` until onboarding is complete. `id` seeds the jitter of calls and never leaves the device. */
export const installSchema = v.nullable(v.object({ id: idSchema }));

type Install = v.InferOutput<typeof installSchema>;

export const installSlice = createSlice({
  name: "install",
  initialState: null as Install,
  reducers: {
    onboardingCompleted: (_state, action: PayloadAction<NonNullable<Install>>) => action.payload,
  },
});

export const { onboardingCompleted } = installSlice.actions;
