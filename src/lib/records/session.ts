import * as v from "valibot";

import { QUICK_PRESET_IDS } from "@/src/constants/quickPresets";

import { createIntegerSchema, idSchema, timestampSchema } from "./fields";

const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_DURATION_SECONDS = 3600;

export const sessionSchema = v.object({
  id: idSchema,
  kind: v.picklist(["threeBreaths", "quick", "windDown"]),
  quickPreset: v.nullable(v.picklist(QUICK_PRESET_IDS)),
  patternId: idSchema,
  startedAt: timestampSchema,
  /** Minutes east of UTC at `startedAt`. It keeps the local day and hour the same after travel. */
  utcOffsetMinutes: createIntegerSchema(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
  durationSec: createIntegerSchema(0, MAX_DURATION_SECONDS),
  completed: v.boolean(),
  source: v.picklist(["call", "home", "widget", "voice", "shortcut", "actionButton"]),
  /** Device-only: never synced. */
  callId: v.nullable(idSchema),
  /** Device-only: never synced. */
  savedToHealth: v.boolean(),
  updatedAt: timestampSchema,
});

export type Session = v.InferOutput<typeof sessionSchema>;
export type SessionKind = Session["kind"];
export type SessionSource = Session["source"];
