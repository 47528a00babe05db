export function toGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Returns a raised-cosine ramp from 0 to 1. `progress` is clamped to [0, 1]. */
export function computeRamp(progress: number): number {
  return 0.5 - 0.5 * Math.cos(Math.PI * Math.min(1, Math.max(0, progress)));
}
