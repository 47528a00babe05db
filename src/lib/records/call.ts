import * as v from "valibot";

import { minuteOfDaySchema } from "./callSettings";
import { idSchema, timestampSchema } from "./fields";

export const callSchema = v.object({
  id: idSchema,
  scheduledAt: timestampSchema,
  /** Identifies the slot: its time before jitter and adaptive timing. `null` for a snooze. */
  baseTime: v.nullable(timestampSchema),
  /** The state when it was last stored. Read the current one with `getCallState`. */
  state: v.picklist(["scheduled", "delivered", "answered", "snoozed", "missed", "held"]),
  /** `null` unless the system reported the delivery. */
  deliveredAt: v.nullable(timestampSchema),
  answeredAt: v.nullable(timestampSchema),
  /** The local minute of day at `answeredAt`, which stays the same after travel. */
  answeredMinute: v.nullable(minuteOfDaySchema),
  snoozeOf: v.nullable(idSchema),
  /** The reason for an adaptive move: the median local minute of day of the user's answers. */
  usualAnswerMinute: v.nullable(minuteOfDaySchema),
});

export type Call = v.InferOutput<typeof callSchema>;
export type CallState = Call["state"];

export function createCall(fields: Pick<Call, "id" | "scheduledAt"> & Partial<Call>): Call {
  return {
    baseTime: null,
    state: "scheduled",
    deliveredAt: null,
    answeredAt: null,
    answeredMinute: null,
    snoozeOf: null,
    usualAnswerMinute: null,
    ...fields,
  };
}
