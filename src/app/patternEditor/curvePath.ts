import { getBreathLevel } from "@/src/lib/breathing/breathPhase";
import {
  createThreeBreathPlan,
  getCycleSeconds,
  LEAD_IN_SECONDS,
} from "@/src/lib/breathing/sessionPlan";
import type { PhaseDurations } from "@/src/lib/records/pattern";

const SEGMENT_COUNT = 120;

/** Returns the SVG path of one breath's level, from 0 at y = `height` to 1 at y = 0. */
export function getCurvePath(durations: PhaseDurations, width: number, height: number): string {
  const plan = createThreeBreathPlan(durations, false);
  const cycleSeconds = getCycleSeconds(durations);
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / SEGMENT_COUNT;
    const level = getBreathLevel(plan, LEAD_IN_SECONDS + progress * cycleSeconds);
    return `${(progress * width).toFixed(1)} ${((1 - level) * height).toFixed(1)}`;
  });
  return `M${points.join("L")}`;
}
