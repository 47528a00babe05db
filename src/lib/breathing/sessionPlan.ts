import type { PhaseDurations } from "@/src/lib/records/pattern";

export const LEAD_IN_SECONDS = 2;

/** Keeps the player, and with it the app, running while a finished session is saved. */
export const SILENT_TAIL_SECONDS = 2;
const PURR_FADE_OUT_SECONDS = 60;
const SHORT_SESSION_BREATH_COUNT = 3;

/**
 * Everything that determines a session's track: the lead-in, `breathCount` cycles, the purr's
 * fade-out and a silent tail. A position is a time on that track, in seconds.
 */
export interface SessionPlan {
  durations: PhaseDurations;
  breathCount: number;
  purrAfterBreath: boolean;
  /** How long the purr fades out after the last breath, or 0 for no fade-out. */
  purrFadeOutSeconds: number;
}

interface WindDownOptions {
  minutes: number;
  purrAfterBreath: boolean;
  purrFadesOut: boolean;
}

export function getCycleSeconds({ inhale, hold, exhale, hold2 }: PhaseDurations): number {
  "worklet";
  return inhale + hold + exhale + hold2;
}

/** Drops a pattern's other fields, so that equal plans serialize to equal text. */
function pickDurations({ inhale, hold, exhale, hold2 }: PhaseDurations): PhaseDurations {
  return { inhale, hold, exhale, hold2 };
}

export function createThreeBreathPlan(
  durations: PhaseDurations,
  purrAfterBreath: boolean,
): SessionPlan {
  return {
    durations: pickDurations(durations),
    breathCount: SHORT_SESSION_BREATH_COUNT,
    purrAfterBreath,
    purrFadeOutSeconds: 0,
  };
}

/** The breath that is in progress after `minutes` is finished, so the plan can run longer. */
export function createWindDownPlan(
  durations: PhaseDurations,
  { minutes, purrAfterBreath, purrFadesOut }: WindDownOptions,
): SessionPlan {
  return {
    durations: pickDurations(durations),
    breathCount: Math.ceil((minutes * 60) / getCycleSeconds(durations)),
    purrAfterBreath,
    purrFadeOutSeconds: purrFadesOut ? PURR_FADE_OUT_SECONDS : 0,
  };
}

/** Returns the duration of all breaths: the `durationSec` of a completed session. */
export function getBreathingSeconds(plan: SessionPlan): number {
  return plan.breathCount * getCycleSeconds(plan.durations);
}

/** Returns the position at which the last breath ends. */
export function getBreathingEndPosition(plan: SessionPlan): number {
  return LEAD_IN_SECONDS + getBreathingSeconds(plan);
}

export function getTrackSeconds(plan: SessionPlan): number {
  return getBreathingEndPosition(plan) + plan.purrFadeOutSeconds + SILENT_TAIL_SECONDS;
}

/** Returns the breathing time up to `position`, without the lead-in and what follows the breaths. */
export function getElapsedBreathingSeconds(plan: SessionPlan, position: number): number {
  return Math.min(Math.max(position - LEAD_IN_SECONDS, 0), getBreathingSeconds(plan));
}
