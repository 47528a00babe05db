import { formatCount } from "@/src/lib/formatters";

import { getCycleSeconds, type SessionPlan } from "./sessionPlan";

const DIM_SECONDS = 30;

/** Returns how far the screen has dimmed at `position`, from 0 to 1. */
export function getDimLevel(position: number): number {
  "worklet";
  return Math.min(position / DIM_SECONDS, 1);
}

/** Describes the time from the start of the breath at `breathIndex` to the end of the last one. */
export function formatRemainingTime(plan: SessionPlan, breathIndex: number): string {
  const seconds = (plan.breathCount - breathIndex) * getCycleSeconds(plan.durations);
  if (seconds < 60) return "Less than a minute left";
  const minutes = Math.round(seconds / 60);
  return `${formatCount(minutes, "minute")} left`;
}
