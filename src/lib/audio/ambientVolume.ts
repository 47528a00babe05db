import { getBreathingEndPosition, type SessionPlan } from "@/src/lib/breathing/sessionPlan";

const FADE_IN_SECONDS = 4;
const MIN_FADE_OUT_SECONDS = 12;

/** Returns the ambient player's volume, from 0 to 1. It reaches 0 when the track falls silent. */
export function getAmbientVolume(plan: SessionPlan, position: number): number {
  const endPosition = getBreathingEndPosition(plan) + plan.purrFadeOutSeconds;
  const fadeOutSeconds = Math.max(plan.purrFadeOutSeconds, MIN_FADE_OUT_SECONDS);
  const volume = Math.min(position / FADE_IN_SECONDS, (endPosition - position) / fadeOutSeconds, 1);
  return Math.max(volume, 0);
}
