import { computeRamp, toGain } from "@/src/lib/audio/gain";

export const SAMPLE_RATE = 44_100;
export const TWO_PI = 2 * Math.PI;

/** Mono audio at SAMPLE_RATE. */
export type Signal = Float64Array;
export type Layer = [signal: Signal, levelDb: number];

type Keyframe = [position: number, value: number];
/** Sorted by position. */
export type Keyframes = [Keyframe, ...Keyframe[]];

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function createSignal(seconds: number): Signal {
  return new Float64Array(toSampleCount(seconds));
}

/** Raised-cosine interpolation. Outside `keyframes`, the nearest value holds. */
export function interpolateKeyframes(keyframes: Keyframes, position: number): number {
  let [startPosition, startValue] = keyframes[0];
  for (const [endPosition, endValue] of keyframes.slice(1)) {
    if (position <= endPosition) {
      const progress = (position - startPosition) / (endPosition - startPosition);
      return startValue + (endValue - startValue) * computeRamp(progress);
    }
    [startPosition, startValue] = [endPosition, endValue];
  }
  return startValue;
}

/** Renders a sine whose frequency and amplitude are functions of the time in seconds. */
export function renderTone(
  seconds: number,
  getFrequencyHz: (time: number) => number,
  getAmplitude: (time: number) => number,
): Signal {
  let phase = 0;
  return createSignal(seconds).map((_, index) => {
    phase += (TWO_PI * getFrequencyHz(index / SAMPLE_RATE)) / SAMPLE_RATE;
    return getAmplitude(index / SAMPLE_RATE) * Math.sin(phase);
  });
}

export function measureRms(signal: Signal): number {
  return Math.sqrt(signal.reduce((sum, value) => sum + value * value, 0) / signal.length);
}

export function measurePeak(signal: Signal): number {
  return signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

export function scaleSignal(signal: Signal, gain: number): Signal {
  return signal.map((value) => value * gain);
}

/** Adds `source` to `target` in place, wrapping around the end of `target`. */
export function addSignal(target: Signal, source: Signal, gain: number, startSeconds = 0): void {
  let targetIndex = toSampleCount(startSeconds) % target.length;
  for (let index = 0; index < source.length; index++) {
    target[targetIndex] = (target[targetIndex] ?? 0) + gain * (source[index] ?? 0);
    if (++targetIndex === target.length) targetIndex = 0;
  }
}

/** Sums `layers` after normalizing each to unit RMS. */
export function mixLayers(layers: Layer[]): Signal {
  const output = new Float64Array(Math.max(...layers.map(([signal]) => signal.length)));
  for (const [signal, levelDb] of layers) {
    addSignal(output, signal, toGain(levelDb) / measureRms(signal));
  }
  return output;
}

/** Fades both ends, so that the first and last samples are zero. */
export function fadeEnds(signal: Signal, fadeSeconds: number): Signal {
  const fadeSampleCount = toSampleCount(fadeSeconds);
  return signal.map(
    (value, index) =>
      value * computeRamp(Math.min(index, signal.length - 1 - index) / fadeSampleCount),
  );
}
