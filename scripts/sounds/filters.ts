// Every filter is circular: the end of a signal precedes its start. A loop therefore has no seam,
// and a one-shot signal must end in silence.
import { computeRamp, toGain } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { drawUniform } from "./distributions";
import {
  addSignal,
  mixLayers,
  SAMPLE_RATE,
  scaleSignal,
  type Signal,
  toSampleCount,
  TWO_PI,
} from "./signal";

type Biquad = [b0: number, b1: number, b2: number, a1: number, a2: number];
export type Resonance = [centerHz: number, quality: number, levelDb: number];

interface Reverb {
  /** The time in which the response falls by 60 dB. */
  decaySeconds: number;
  wetDb: number;
  tapCount: number;
}

const WARM_UP_SECONDS = 0.25;

export function applyBiquad(input: Signal, [b0, b1, b2, a1, a2]: Biquad): Signal {
  let firstState = 0;
  let secondState = 0;
  function filterSample(value: number): number {
    const output = b0 * value + firstState;
    firstState = b1 * value - a1 * output + secondState;
    secondState = b2 * value - a2 * output;
    return output;
  }

  input.subarray(-toSampleCount(WARM_UP_SECONDS)).forEach(filterSample);
  return input.map(filterSample);
}

/** The band-pass has a peak gain of 0 dB. */
function designBiquad(type: "lowPass" | "bandPass", frequencyHz: number, quality: number): Biquad {
  const angle = (TWO_PI * frequencyHz) / SAMPLE_RATE;
  const alpha = Math.sin(angle) / (2 * quality);
  const a0 = 1 + alpha;
  const a1 = (-2 * Math.cos(angle)) / a0;
  const a2 = (1 - alpha) / a0;
  if (type === "bandPass") return [alpha / a0, 0, -alpha / a0, a1, a2];

  const b1 = (1 - Math.cos(angle)) / a0;
  return [b1 / 2, b1, b1 / 2, a1, a2];
}

export function applyLowPass(input: Signal, cutoffHz: number): Signal {
  return applyBiquad(input, designBiquad("lowPass", cutoffHz, Math.SQRT1_2));
}

export function applyBandPass(input: Signal, centerHz: number, quality: number): Signal {
  return applyBiquad(input, designBiquad("bandPass", centerHz, quality));
}

/** Two cascaded band-passes. Their gradual onset removes the click from a pulse. */
export function applyResonance(input: Signal, centerHz: number, quality: number): Signal {
  return applyBandPass(applyBandPass(input, centerHz, quality), centerHz, quality);
}

export function mixResonances(input: Signal, resonances: Resonance[], frequencyScale = 1): Signal {
  return mixLayers(
    resonances.map(([centerHz, quality, levelDb]) => [
      applyResonance(input, centerHz * frequencyScale, quality),
      levelDb,
    ]),
  );
}

/** Convolves `input` with a sparse random impulse response. */
export function applyReverb(input: Signal, random: Random, reverb: Reverb): Signal {
  const wet = new Float64Array(input.length);
  for (let tapIndex = 0; tapIndex < reverb.tapCount; tapIndex++) {
    const progress = (tapIndex + random()) / reverb.tapCount;
    const gain = Math.sign(drawUniform(random, -1, 1)) * toGain(-48 * progress);
    addSignal(wet, input, gain, 0.006 + 0.8 * progress * reverb.decaySeconds);
  }
  return mixLayers([
    [input, 0],
    [applyLowPass(wet, 6000), reverb.wetDb],
  ]);
}

/** Resamples to half of SAMPLE_RATE through a Hann-windowed sinc low-pass at 10 kHz. */
export function halveSampleRate(input: Signal): Float64Array {
  const radius = 48;
  const cutoff = 10_000 / SAMPLE_RATE;
  const filtered = scaleSignal(input, 2 * cutoff);
  for (let offset = 1; offset < radius; offset++) {
    const sinc = Math.sin(TWO_PI * cutoff * offset) / (Math.PI * offset);
    const gain = sinc * computeRamp(1 - offset / radius);
    addSignal(filtered, input, gain, offset / SAMPLE_RATE);
    addSignal(filtered, input, gain, (input.length - offset) / SAMPLE_RATE);
  }
  return filtered.filter((_, index) => index % 2 === 0);
}
