import { computeRamp } from "./gain";

export const TRACK_SAMPLE_RATE = 22_050;

/**
 * Gains are updated once per block (4.8 ms), because Hermes has no JIT and a function call per
 * sample is too slow. It divides TRACK_SAMPLE_RATE, so phase boundaries are block boundaries.
 */
export const BLOCK_SAMPLE_COUNT = 105;

const CROSSFADE_SAMPLE_COUNT = 10 * BLOCK_SAMPLE_COUNT;

/** Mono 16-bit audio at TRACK_SAMPLE_RATE. */
export type Samples = Int16Array<ArrayBuffer>;

export function toTrackSampleCount(seconds: number): number {
  return Math.round(seconds * TRACK_SAMPLE_RATE);
}

/** Returns `sampleCount` samples that consist of copies of `source`. */
export function repeatSamples(source: Samples, sampleCount: number): Samples {
  const output = new Int16Array(sampleCount);
  for (let startIndex = 0; startIndex < sampleCount; startIndex += source.length) {
    output.set(source.subarray(0, sampleCount - startIndex), startIndex);
  }
  return output;
}

/**
 * Turns a loop of noise into one of `sampleCount` samples. The result starts with an equal-power
 * crossfade from the samples that follow its end in `loop`, so that it repeats without a click.
 */
export function resizeLoop(loop: Samples, sampleCount: number): Samples {
  const output = repeatSamples(loop, sampleCount);
  if (sampleCount % loop.length === 0) return output;

  for (let index = 0; index < CROSSFADE_SAMPLE_COUNT; index++) {
    const angle = ((Math.PI / 2) * index) / CROSSFADE_SAMPLE_COUNT;
    const continuation = loop[(sampleCount + index) % loop.length] ?? 0;
    output[index] = continuation * Math.cos(angle) + (output[index] ?? 0) * Math.sin(angle);
  }
  return output;
}

/** Adds `source` to `target` in place, from `startIndex`. The sum must fit in 16 bits. */
export function addSamples(target: Samples, source: Samples, startIndex: number): void {
  const region = target.subarray(startIndex, startIndex + source.length);
  const sampleCount = region.length;
  for (let index = 0; index < sampleCount; index++) {
    region[index] = (region[index] ?? 0) + (source[index] ?? 0);
  }
}

/** Scales `samples` in place by a gain that moves from `startGain` to `endGain`. */
export function applyFade(samples: Samples, startGain: number, endGain: number): void {
  for (let startIndex = 0; startIndex < samples.length; startIndex += BLOCK_SAMPLE_COUNT) {
    const endIndex = Math.min(startIndex + BLOCK_SAMPLE_COUNT, samples.length);
    const progress = (startIndex + endIndex) / 2 / samples.length;
    const gain = startGain + (endGain - startGain) * computeRamp(progress);
    for (let index = startIndex; index < endIndex; index++) {
      samples[index] = (samples[index] ?? 0) * gain;
    }
  }
}
