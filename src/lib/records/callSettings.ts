import * as v from "valibot";

import { MAX_CALLS_PER_DAY, MIN_CALLS_PER_DAY } from "@/src/constants/limits";
import { CALL_SOUNDS } from "@/src/constants/sounds";
import { MINUTES_PER_DAY } from "@/src/constants/time";

import { createIntegerSchema } from "./fields";

export const minuteOfDaySchema = createIntegerSchema(0, MINUTES_PER_DAY - 1);

export const callSettingsSchema = v.object({
  startMinute: minuteOfDaySchema,
  /** A value below `startMinute` is on the next day. */
  endMinute: minuteOfDaySchema,
  perDay: createIntegerSchema(MIN_CALLS_PER_DAY, MAX_CALLS_PER_DAY),
  /** 0 is Sunday. */
  weekdays: v.array(createIntegerSchema(0, 6)),
  sound: v.picklist(CALL_SOUNDS),
  adaptive: v.boolean(),
});

export type CallSettings = v.InferOutput<typeof callSettingsSchema>;

export type Schedule = Pick<CallSettings, "startMinute" | "endMinute" | "perDay" | "weekdays">;

export const DEFAULT_SCHEDULE: Schedule = {
  startMinute: 9 * 60,
  endMinute: 18 * 60,
  perDay: 4,
  weekdays: [1, 2, 3, 4, 5],
};

export const DEFAULT_CALL_SETTINGS: CallSettings = {
  ...DEFAULT_SCHEDULE,
  sound: "sleepyPurr",
  adaptive: false,
};
