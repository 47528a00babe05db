import { getCycleSeconds, LEAD_IN_SECONDS, type SessionPlan } from "./sessionPlan";

const CYCLE_PHASE_NAMES = ["inhale", "hold", "exhale", "hold2"] as const;

export type BreathPhaseName = "leadIn" | (typeof CYCLE_PHASE_NAMES)[number] | "finished";

export interface BreathPhase {
  name: BreathPhaseName;
  /** Zero-based, which makes it the count of completed breaths: `breathCount` once finished. */
  breathIndex: number;
  /** The elapsed share of the phase, in [0, 1). It is 1 once finished. */
  progress: number;
  /** The duration of the phase. It is 0 once finished. */
  durationSeconds: number;
}

/** Returns the phase at `position` seconds of the track. A phase of 0 seconds never occurs. */
export function getBreathPhase(plan: SessionPlan, position: number): BreathPhase {
  "worklet";
  if (position < LEAD_IN_SECONDS) {
    const progress = Math.max(position, 0) / LEAD_IN_SECONDS;
    return { name: "leadIn", breathIndex: 0, progress, durationSeconds: LEAD_IN_SECONDS };
  }

  const cycleSeconds = getCycleSeconds(plan.durations);
  const breathIndex = Math.floor((position - LEAD_IN_SECONDS) / cycleSeconds);
  if (breathIndex < plan.breathCount) {
    let elapsedSeconds = position - LEAD_IN_SECONDS - breathIndex * cycleSeconds;
    for (const name of CYCLE_PHASE_NAMES) {
      const durationSeconds = plan.durations[name];
      if (elapsedSeconds < durationSeconds) {
        return { name, breathIndex, progress: elapsedSeconds / durationSeconds, durationSeconds };
      }
      elapsedSeconds -= durationSeconds;
    }
  }
  return { name: "finished", breathIndex: plan.breathCount, progress: 1, durationSeconds: 0 };
}

/** Returns how full the breath is at `position`, from 0 (empty) to 1 (full), eased at both ends. */
export function getBreathLevel(plan: SessionPlan, position: number): number {
  "worklet";
  const { name, progress } = getBreathPhase(plan, position);
  const easedProgress = (1 - Math.cos(Math.PI * progress)) / 2;
  if (name === "inhale") return easedProgress;
  if (name === "exhale") return 1 - easedProgress;
  return name === "hold" ? 1 : 0;
}
