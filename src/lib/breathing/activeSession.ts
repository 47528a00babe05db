import * as v from "valibot";

import { QUICK_PRESETS } from "@/src/constants/quickPresets";
import { AMBIENT_SOUNDS } from "@/src/constants/sounds";
import { SECOND_MS } from "@/src/constants/time";
import { idSchema, timestampSchema } from "@/src/lib/records/fields";
import { phaseDurationsSchema } from "@/src/lib/records/pattern";
import { type Session, sessionSchema } from "@/src/lib/records/session";

import { getBreathPhase } from "./breathPhase";
import {
  getBreathingEndPosition,
  getElapsedBreathingSeconds,
  type SessionPlan,
} from "./sessionPlan";

export const activeSessionRecordSchema = v.object({
  ...v.pick(sessionSchema, [
    "id",
    "kind",
    "quickPreset",
    "startedAt",
    "utcOffsetMinutes",
    "source",
    "callId",
  ]).entries,
  /** `null` for a trial from the Pattern editor, which is never saved. */
  patternId: v.nullable(idSchema),
  plan: v.object({
    durations: phaseDurationsSchema,
    breathCount: v.number(),
    purrAfterBreath: v.boolean(),
    purrFadeOutSeconds: v.number(),
  }),
  ambientSound: v.nullable(v.picklist(AMBIENT_SOUNDS)),
  isPaused: v.boolean(),
  hasSound: v.boolean(),
  /** The position at the last breath or pause: what is saved if the process is killed. */
  position: v.number(),
  /** When the last breath ends if the session is not paused again. */
  expectedEndAt: timestampSchema,
  /** When the last breath ended. From then on, Feeling or "Good night" is shown. */
  completedAt: v.nullable(timestampSchema),
});

export type ActiveSession = v.InferOutput<typeof activeSessionRecordSchema>;

export function getSessionTitle({ kind, quickPreset, patternId }: ActiveSession): string {
  if (patternId === null) return "Your pattern";
  if (quickPreset) return QUICK_PRESETS[quickPreset].title;
  return kind === "windDown" ? "Wind down" : "Three breaths";
}

/** Returns when the last breath ends, for a track that is at `position` at the time `now`. */
export function getExpectedEndTime(plan: SessionPlan, position: number, now: number): number {
  return now + Math.round((getBreathingEndPosition(plan) - position) * SECOND_MS);
}

/** Returns the record of `session` up to its position, or `null` if there is nothing to save. */
export function createSessionRecord(session: ActiveSession, now: number): Session | null {
  const { id, kind, quickPreset, patternId, startedAt, utcOffsetMinutes, source, callId } = session;
  const phase = getBreathPhase(session.plan, session.position);
  if (patternId === null || phase.breathIndex === 0) return null;
  return {
    id,
    kind,
    quickPreset,
    patternId,
    startedAt,
    utcOffsetMinutes,
    durationSec: Math.floor(getElapsedBreathingSeconds(session.plan, session.position)),
    completed: phase.name === "finished",
    source,
    callId,
    savedToHealth: false,
    updatedAt: now,
  };
}
