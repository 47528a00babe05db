import { readFileSync } from "node:fs";

/** -3 dBFS as a 16-bit sample value. */
export const PEAK_LIMIT = 23_197;

const JOIN_CONTEXT_SAMPLE_COUNT = 220;

export function readSoundFile(path: string): Buffer {
  return readFileSync(`assets/sounds/${path}`);
}

export function measureLevelDb(samples: Int16Array): number {
  const energy = samples.reduce((sum, value) => sum + value * value, 0);
  return 10 * Math.log10(energy / samples.length / 32_768 ** 2);
}

export function measurePeak(samples: Int16Array): number {
  const { abs, max } = Math;
  return samples.reduce((peak, value) => max(peak, abs(value)), 0);
}

/**
 * Returns the step from the end of `before` to the start of `after`, as a multiple of the RMS step
 * around it. Continuous noise stays below 4; a click is an outlier above that.
 */
export function measureJoinStep(before: Int16Array, after: Int16Array): number {
  const samples = [
    ...before.subarray(-JOIN_CONTEXT_SAMPLE_COUNT),
    ...after.subarray(0, JOIN_CONTEXT_SAMPLE_COUNT),
  ];
  const steps = samples.slice(1).map((value, index) => Math.abs(value - samples[index]));
  const rmsStep = Math.hypot(...steps) / Math.sqrt(steps.length);
  return steps[JOIN_CONTEXT_SAMPLE_COUNT - 1] / Math.max(rmsStep, 1);
}
