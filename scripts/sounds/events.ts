import { toGain } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { drawUniform } from "./distributions";
import { applyBandPass } from "./filters";
import { createNoise } from "./noise";
import {
  addSignal,
  createSignal,
  measurePeak,
  SAMPLE_RATE,
  scaleSignal,
  type Signal,
} from "./signal";

/** The length of an ambient loop. */
export const LOOP_SECONDS = 24;

interface Scatter {
  eventsPerSecond: number;
  /** Levels are uniform in [-rangeDb, 0]. */
  rangeDb: number;
}

interface Impact {
  centerHz: number;
  quality: number;
  decaySeconds: number;
}

/** Returns a loop that holds the results of `renderEvent` at uniformly random times. */
export function scatterEvents(random: Random, scatter: Scatter, renderEvent: () => Signal): Signal {
  const output = createSignal(LOOP_SECONDS);
  for (let eventIndex = 0; eventIndex < scatter.eventsPerSecond * LOOP_SECONDS; eventIndex++) {
    const gain = toGain(drawUniform(random, -scatter.rangeDb, 0));
    addSignal(output, renderEvent(), gain, drawUniform(random, 0, LOOP_SECONDS));
  }
  return output;
}

/** Renders a band-passed, exponentially decaying noise burst with a peak of 1. */
export function renderImpact(random: Random, { centerHz, quality, decaySeconds }: Impact): Signal {
  const burst = createNoise(random, 8 * decaySeconds + (3 * quality) / centerHz).map(
    (value, index) => value * Math.exp(-index / (decaySeconds * SAMPLE_RATE)),
  );
  const filtered = applyBandPass(burst, centerHz, quality);
  return scaleSignal(filtered, 1 / measurePeak(filtered));
}
