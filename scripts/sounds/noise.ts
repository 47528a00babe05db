import { toGain } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { drawNormal, drawUniform } from "./distributions";
import { applyResonance } from "./filters";
import {
  createSignal,
  measureRms,
  mixLayers,
  SAMPLE_RATE,
  scaleSignal,
  type Signal,
  toSampleCount,
} from "./signal";

export type Band = [centerHz: number, levelDb: number];

interface Modulation {
  depthDb: number;
  rateHz: number;
}

export function createNoise(random: Random, seconds: number): Signal {
  return createSignal(seconds).map(() => drawNormal(random));
}

/** Creates noise of unit RMS, about one octave wide. */
export function createOctaveNoise(random: Random, seconds: number, centerHz: number): Signal {
  const noise = applyResonance(createNoise(random, seconds), centerHz, 1.1);
  return scaleSignal(noise, 1 / measureRms(noise));
}

/** Creates a smooth random function from a sample index to [-1, 1], with a period of `seconds`. */
export function createModulator(
  random: Random,
  seconds: number,
  rateHz: number,
): (sampleIndex: number) => number {
  const pointCount = Math.max(2, Math.round(rateHz * seconds));
  const points = Array.from({ length: pointCount }, () => drawUniform(random, -1, 1));
  const pointsPerSample = pointCount / toSampleCount(seconds);
  const offset = random();
  return (sampleIndex) => {
    const position = offset + sampleIndex * pointsPerSample;
    const pointIndex = Math.floor(position);
    const fraction = position - pointIndex;
    const startValue = points[pointIndex % pointCount] ?? 0;
    const endValue = points[(pointIndex + 1) % pointCount] ?? 0;
    return startValue + (endValue - startValue) * fraction * fraction * (3 - 2 * fraction);
  };
}

/** Varies the level of `signal` randomly by up to `depthDb` in each direction. */
export function modulateLevel(
  signal: Signal,
  random: Random,
  { depthDb, rateHz }: Modulation,
): Signal {
  const getModulation = createModulator(random, signal.length / SAMPLE_RATE, rateHz);
  return signal.map((value, index) => value * toGain(depthDb * getModulation(index)));
}

/** Sums octave `bands` of noise, each modulated independently. */
export function createBandNoise(
  random: Random,
  seconds: number,
  bands: Band[],
  modulation: Modulation,
): Signal {
  return mixLayers(
    bands.map(([centerHz, levelDb]) => [
      modulateLevel(createOctaveNoise(random, seconds, centerHz), random, modulation),
      levelDb,
    ]),
  );
}
