import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { isUpcoming } from "@/src/lib/calls/callState";
import { compareCalls } from "@/src/lib/calls/planCalls";
import { type Call, callSchema } from "@/src/lib/records/call";
import { dateKeySchema } from "@/src/lib/records/fields";

const MAX_RESPONDED_ID_COUNT = 100;

export const callsSchema = v.object({
  /** In ascending order of `scheduledAt`. */
  items: v.array(callSchema),
  pausedDay: v.nullable(dateKeySchema),
  /** The notifications whose response was handled. A missed call or a test call has no other record of it. */
  respondedIds: v.array(v.string()),
});

const initialState: v.InferOutput<typeof callsSchema> = {
  items: [],
  pausedDay: null,
  respondedIds: [],
};

export const callsSlice = createSlice({
  name: "calls",
  initialState,
  reducers: {
    callsPlanned(state, action: PayloadAction<Call[]>) {
      state.items = action.payload;
    },
    /** Adds the call, or replaces the one with its id. */
    callSaved(state, { payload: call }: PayloadAction<Call>) {
      state.items = [...state.items.filter(({ id }) => id !== call.id), call].sort(compareCalls);
    },
    responseHandled(state, action: PayloadAction<string>) {
      state.respondedIds = [...state.respondedIds, action.payload].slice(-MAX_RESPONDED_ID_COUNT);
    },
    /** Also drops pending snoozes, which planning would keep. */
    callsPaused(state, { payload: { day, now } }: PayloadAction<{ day: string; now: number }>) {
      state.pausedDay = day;
      state.items = state.items.filter((call) => call.snoozeOf === null || !isUpcoming(call, now));
    },
    callsResumed(state) {
      state.pausedDay = null;
    },
  },
});

export const { callsPlanned, callSaved, responseHandled, callsPaused, callsResumed } =
  callsSlice.actions;
