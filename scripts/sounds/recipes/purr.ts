// A source-filter model: glottal pulses and pulse-gated airflow noise excite two sets of resonances.
import { MIN_BREATH_SECONDS } from "@/src/constants/limits";
import { toGain } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { drawNormal, drawUniform } from "../distributions";
import { applyLowPass, mixResonances, type Resonance } from "../filters";
import { createNoise } from "../noise";
import {
  addSignal,
  createSignal,
  fadeEnds,
  interpolateKeyframes,
  type Keyframes,
  mixLayers,
  type Signal,
} from "../signal";

/** One direction of airflow, in which the pulse rate glides from `startRateHz` to `endRateHz`. */
interface PurrPhase {
  seconds: number;
  startRateHz: number;
  endRateHz: number;
  frequencyScale: number;
  envelope: Keyframes;
}

interface PurrRecipe {
  seconds: number;
  /** Each purr is one inhale and one exhale. */
  purrs: { startSeconds: number; levelDb: number; durationScale: number }[];
  airflowDb: number;
  lowPassHz: number;
}

export const SLEEPY_PURR: PurrRecipe = {
  seconds: 5.2,
  purrs: [
    { startSeconds: 0.02, levelDb: 0, durationScale: 1 },
    { startSeconds: 2.8, levelDb: -1.5, durationScale: 1.08 },
  ],
  airflowDb: -15,
  lowPassHz: 7000,
};

export const SOFT_PURR: PurrRecipe = {
  seconds: 2.1,
  purrs: [{ startSeconds: 0.02, levelDb: 0, durationScale: 0.92 }],
  airflowDb: -17,
  lowPassHz: 3000,
};

/** Fits into the shortest exhale. */
export const SESSION_PURR: PurrRecipe = { ...SOFT_PURR, seconds: MIN_BREATH_SECONDS };

const INHALE: PurrPhase = {
  seconds: 0.8,
  startRateHz: 25,
  endRateHz: 24,
  frequencyScale: 1.08,
  // prettier-ignore
  envelope: [[0, 0.05], [0.35, 0.9], [0.8, 1], [1, 0.35]],
};
const EXHALE: PurrPhase = {
  seconds: 1.25,
  startRateHz: 28,
  endRateHz: 25,
  frequencyScale: 1,
  // prettier-ignore
  envelope: [[0, 0.35], [0.14, 1], [0.6, 0.75], [1, 0.05]],
};

// prettier-ignore
const PULSE_RESONANCES: Resonance[] = [
  [45, 1, -6], [110, 1.4, -3], [230, 2, 0], [440, 2, 0], [820, 2.5, -11], [1300, 3, -12],
];
// prettier-ignore
const AIRFLOW_RESONANCES: Resonance[] = [
  [450, 1, -1], [1100, 2.3, 0], [2600, 3, -10], [4500, 2.3, -10], [7000, 1.5, -12],
];
/** The gain of the airflow over one glottal period. */
// prettier-ignore
const AIRFLOW_GATE: Keyframes = [[0, 0.28], [0.25, 0.28], [0.77, 1], [1, 0.28]];

const INHALE_DB = -4;
const PHASE_GAP_SECONDS = 0.04;
const DECAY_SECONDS = 0.3;
const PULSE_SECONDS = 0.0012;
const OPENING_GAIN = 0.1;
const JITTER = 0.02;
const SHIMMER_DB = 1.2;

function renderPulse(seconds: number): Signal {
  const pulse = createSignal(seconds);
  return pulse.map((_, index) => Math.sin((Math.PI * index) / pulse.length) ** 2 / pulse.length);
}

function renderAirflowBurst(random: Random, seconds: number): Signal {
  const noise = createNoise(random, seconds);
  return noise.map(
    (value, index) => value * interpolateKeyframes(AIRFLOW_GATE, index / noise.length),
  );
}

function renderPhase(random: Random, phase: PurrPhase, seconds: number, airflowDb: number): Signal {
  const pulses = createSignal(seconds + DECAY_SECONDS);
  const airflow = createSignal(seconds + DECAY_SECONDS);
  let time = 0;
  while (time < seconds) {
    const progress = time / seconds;
    const rateHz = phase.startRateHz + (phase.endRateHz - phase.startRateHz) * progress;
    const period = (1 + JITTER * drawNormal(random)) / rateHz;
    const gain =
      interpolateKeyframes(phase.envelope, progress) * toGain(SHIMMER_DB * drawNormal(random));
    const pulse = renderPulse(PULSE_SECONDS * drawUniform(random, 0.7, 1.4));
    addSignal(airflow, renderAirflowBurst(random, period), gain, time);
    addSignal(pulses, pulse, gain, time + 0.9 * period);

    // The glottal opening produces a weaker pulse of the opposite sign.
    const openingGain = -gain * OPENING_GAIN * drawUniform(random, 0.5, 1.5);
    addSignal(pulses, pulse, openingGain, time + drawUniform(random, 0.3, 0.45) * period);
    time += period;
  }
  return mixLayers([
    [mixResonances(pulses, PULSE_RESONANCES, phase.frequencyScale), 0],
    [mixResonances(airflow, AIRFLOW_RESONANCES, phase.frequencyScale), airflowDb],
  ]);
}

export function renderPurr(random: Random, recipe: PurrRecipe): Signal {
  const output = createSignal(recipe.seconds);
  for (const { startSeconds, levelDb, durationScale } of recipe.purrs) {
    const inhaleSeconds = INHALE.seconds * durationScale;
    const inhale = renderPhase(random, INHALE, inhaleSeconds, recipe.airflowDb);
    const exhale = renderPhase(random, EXHALE, EXHALE.seconds * durationScale, recipe.airflowDb);
    addSignal(output, inhale, toGain(levelDb + INHALE_DB), startSeconds);
    addSignal(output, exhale, toGain(levelDb), startSeconds + inhaleSeconds + PHASE_GAP_SECONDS);
  }
  return fadeEnds(applyLowPass(output, recipe.lowPassHz), 0.02);
}
