import * as v from "valibot";

import { MAX_PHASE_SECONDS } from "@/src/constants/limits";
import { timestampSchema } from "@/src/lib/records/fields";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";
import { type Pattern, phaseDurationsSchema } from "@/src/lib/records/pattern";

export const TUNING_SESSION_COUNT = 5;
export const TUNING_TIGHT_COUNT = 3;

export const tuningSchema = v.object({
  /** The pattern's own exhale. The tuning lapses when an edit on any device changes it. */
  baseExhale: phaseDurationsSchema.entries.exhale,
  exhale: phaseDurationsSchema.entries.exhale,
  /** Only sessions that start later count toward the next change. */
  changedAt: timestampSchema,
});

export type Tuning = v.InferOutput<typeof tuningSchema>;

/** Returns `pattern` itself if `tuning` does not change it. */
export function applyTuning(pattern: Pattern, tuning: Tuning | undefined): Pattern {
  const isTuned = tuning?.baseExhale === pattern.exhale && tuning.exhale !== pattern.exhale;
  return isTuned ? { ...pattern, exhale: tuning.exhale } : pattern;
}

/** Returns a tuning that leaves `pattern` as it is and discounts the sessions before `now`. */
export function createResetTuning(pattern: Pattern, now: number): Tuning {
  return { baseExhale: pattern.exhale, exhale: pattern.exhale, changedAt: now };
}

function isFeelingAsked({ session }: HistoryEntry): boolean {
  return session.completed && session.kind !== "windDown";
}

/** Returns the tuning with the exhale one second longer, or `null` if the pace stays. */
export function getNextTuning(
  pattern: Pattern,
  tuning: Tuning | undefined,
  history: HistoryEntry[],
  now: number,
): Tuning | null {
  const { exhale } = applyTuning(pattern, tuning);
  if (exhale >= MAX_PHASE_SECONDS) return null;

  const lastChangeAt = Math.max(pattern.updatedAt, tuning?.changedAt ?? 0);
  const latestEntries = history
    .filter(({ session }) => session.patternId === pattern.id && session.startedAt > lastChangeAt)
    .filter(isFeelingAsked)
    .sort((left, right) => right.session.startedAt - left.session.startedAt)
    .slice(0, TUNING_SESSION_COUNT);
  const tightCount = latestEntries.filter(({ feeling }) => feeling?.value === "tight").length;
  if (tightCount < TUNING_TIGHT_COUNT) return null;

  // A session from a device whose clock is ahead must not count a second time.
  const changedAt = Math.max(now, ...latestEntries.map(({ session }) => session.startedAt));
  return { baseExhale: pattern.exhale, exhale: exhale + 1, changedAt };
}
