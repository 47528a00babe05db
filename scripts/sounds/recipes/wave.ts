import { toGain } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { createOctaveNoise, modulateLevel } from "../noise";
import { addSignal, createSignal, type Signal } from "../signal";

const WAVE_LOOP_SECONDS = 6;

/** One gain for both loops, which keeps their relative level. */
const WAVE_GAIN_DB = -20;

const BANDS = [
  { centerHz: 63, darkDb: -14, brightDb: -18 },
  { centerHz: 125, darkDb: -8, brightDb: -12 },
  { centerHz: 250, darkDb: -5, brightDb: -8 },
  { centerHz: 500, darkDb: -5, brightDb: -6 },
  { centerHz: 1000, darkDb: -8, brightDb: -5 },
  { centerHz: 2000, darkDb: -14, brightDb: -7 },
  { centerHz: 4000, darkDb: -22, brightDb: -11 },
  { centerHz: 8000, darkDb: -32, brightDb: -17 },
];

/**
 * Renders the wave at a constant level. With the same seed, both loops hold the same noise, so
 * that mixing them changes the spectrum and does not lower the level.
 */
export function renderWaveLoop(random: Random, levelKey: "darkDb" | "brightDb"): Signal {
  const output = createSignal(WAVE_LOOP_SECONDS);
  for (const band of BANDS) {
    let noise = createOctaveNoise(random, WAVE_LOOP_SECONDS, band.centerHz);
    noise = modulateLevel(noise, random, { depthDb: 2, rateHz: 1.5 });
    noise = modulateLevel(noise, random, { depthDb: 1.5, rateHz: 6 });
    addSignal(output, noise, toGain(WAVE_GAIN_DB + band[levelKey]));
  }
  return output;
}
