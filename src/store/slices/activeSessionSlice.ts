import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { type ActiveSession, activeSessionRecordSchema } from "@/src/lib/breathing/activeSession";

export const activeSessionSchema = v.nullable(activeSessionRecordSchema);

/** The session on screen. It is stored, so that its breaths survive the end of the process. */
export const activeSessionSlice = createSlice({
  name: "activeSession",
  initialState: null as ActiveSession | null,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<ActiveSession>) => action.payload,
    sessionPaused: (state) => state && { ...state, isPaused: true },
    sessionResumed: (state, action: PayloadAction<{ expectedEndAt: number }>) =>
      state && { ...state, ...action.payload, isPaused: false },
    sessionProgressed: (state, action: PayloadAction<{ position: number }>) =>
      state && { ...state, ...action.payload },
    sessionSoundFailed: (state) => state && { ...state, hasSound: false },
    /** The breaths are over. With `completedAt`, the session stays on screen until it is dismissed. */
    sessionEnded: (
      state,
      { payload }: PayloadAction<Pick<ActiveSession, "position" | "completedAt">>,
    ) => (state && payload.completedAt !== null ? { ...state, ...payload, isPaused: false } : null),
    sessionDismissed: () => null,
  },
});

export const {
  sessionStarted,
  sessionPaused,
  sessionResumed,
  sessionProgressed,
  sessionSoundFailed,
  sessionEnded,
  sessionDismissed,
} = activeSessionSlice.actions;
