// Additive harmonics, weighted by three moving formants and a moving low-pass.
import { toGain } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { drawUniform } from "../distributions";
import { applyReverb, mixResonances, type Resonance } from "../filters";
import { createModulator, createNoise } from "../noise";
import {
  createSignal,
  fadeEnds,
  interpolateKeyframes,
  type Keyframes,
  mixLayers,
  SAMPLE_RATE,
  type Signal,
  toSampleCount,
  TWO_PI,
} from "../signal";

/** Keyframe positions are shares of `seconds`. */
interface MeowRecipe {
  seconds: number;
  pitchHz: Keyframes;
  amplitude: Keyframes;
  cutoffHz: Keyframes;
  formantFloor: number;
  pitchDrift: number;
  reverbSeconds: number;
  reverbDb: number;
}

// prettier-ignore
export const MEOW: MeowRecipe = {
  seconds: 0.8,
  pitchHz: [[0, 550], [0.28, 635], [0.88, 600], [1, 500]],
  amplitude: [[0, 0], [0.06, 0.4], [0.33, 1], [0.6, 0.85], [0.9, 0.45], [1, 0]],
  cutoffHz: [[0, 2500], [0.33, 4100], [0.6, 3700], [1, 2400]],
  formantFloor: 0.03,
  pitchDrift: 0.012,
  reverbSeconds: 0.2,
  reverbDb: -15,
};

// prettier-ignore
export const SHORT_MEOW: MeowRecipe = {
  seconds: 0.45,
  pitchHz: [[0, 605], [0.3, 660], [0.88, 630], [1, 555]],
  amplitude: [[0, 0], [0.06, 0.34], [0.31, 1], [0.6, 0.85], [0.9, 0.38], [1, 0]],
  cutoffHz: [[0, 2000], [0.31, 3950], [0.6, 3550], [1, 2450]],
  formantFloor: 0.022,
  pitchDrift: 0.009,
  reverbSeconds: 0.16,
  reverbDb: -17,
};

/** The first formant follows the opening of the mouth. */
// prettier-ignore
const FORMANTS: { centerHz: Keyframes; bandwidthHz: number; gain: number }[] = [
  { centerHz: [[0, 1030], [0.33, 1900], [0.55, 1900], [1, 1280]], bandwidthHz: 340, gain: 1 },
  { centerHz: [[0, 2300], [0.33, 3050], [1, 2300]], bandwidthHz: 420, gain: 0.7 },
  { centerHz: [[0, 6600], [1, 6000]], bandwidthHz: 1200, gain: 0.1 },
];

/** Aspiration continues after the voice ends at position 1. */
// prettier-ignore
const ASPIRATION_ENVELOPE: Keyframes = [
  [0, 0], [0.06, 0.7], [0.4, 1], [0.9, 0.7], [1, 0.65], [1.25, 0],
];
// prettier-ignore
const ASPIRATION_RESONANCES: Resonance[] = [
  [400, 0.5, -4], [1700, 1.5, 0], [2900, 2, -3], [6300, 1.5, -10],
];

const ASPIRATION_DB = -28;
const DECAY_SECONDS = 0.3;
const HARMONIC_COUNT = 16;
const PITCH_JITTER = 0.007;
const SHIMMER_DB = 1.1;

/** Returns the frequency response of the vocal tract at `progress`. */
function createResponse(recipe: MeowRecipe, progress: number): (frequencyHz: number) => number {
  const cutoffHz = interpolateKeyframes(recipe.cutoffHz, progress);
  const formants = FORMANTS.map(({ centerHz, bandwidthHz, gain }) => ({
    centerHz: interpolateKeyframes(centerHz, progress),
    bandwidthHz,
    gain,
  }));
  return (frequencyHz) => {
    let formantGain = recipe.formantFloor;
    for (const { centerHz, bandwidthHz, gain } of formants) {
      formantGain += gain / (1 + ((2 * (frequencyHz - centerHz)) / bandwidthHz) ** 2);
    }
    return formantGain / Math.hypot(1, (frequencyHz / cutoffHz) ** 3);
  };
}

function renderVoice(random: Random, recipe: MeowRecipe): Signal {
  const getDrift = createModulator(random, recipe.seconds, 14);
  const getJitter = createModulator(random, recipe.seconds, 110);
  const getShimmer = createModulator(random, recipe.seconds, 45);
  const harmonics = Array.from({ length: HARMONIC_COUNT }, (_, index) => ({
    order: index + 1,
    phaseOffset: drawUniform(random, 0, TWO_PI),
  }));

  const voice = createSignal(recipe.seconds + DECAY_SECONDS);
  const voicedSampleCount = toSampleCount(recipe.seconds);
  let phase = 0;
  for (let index = 0; index < voicedSampleCount; index++) {
    const progress = index / voicedSampleCount;
    const pitchScale = 1 + recipe.pitchDrift * getDrift(index) + PITCH_JITTER * getJitter(index);
    const pitchHz = interpolateKeyframes(recipe.pitchHz, progress) * pitchScale;
    const getResponse = createResponse(recipe, progress);
    phase += (TWO_PI * pitchHz) / SAMPLE_RATE;

    let sum = 0;
    for (const { order, phaseOffset } of harmonics) {
      sum +=
        (getResponse(order * pitchHz) / Math.sqrt(order)) * Math.sin(order * phase + phaseOffset);
    }
    const amplitude = interpolateKeyframes(recipe.amplitude, progress);
    voice[index] = sum * amplitude * toGain(SHIMMER_DB * getShimmer(index));
  }
  return voice;
}

function renderAspiration(random: Random, voicedSeconds: number): Signal {
  const airflow = createNoise(random, voicedSeconds + DECAY_SECONDS).map(
    (value, index) =>
      value * interpolateKeyframes(ASPIRATION_ENVELOPE, index / SAMPLE_RATE / voicedSeconds),
  );
  return mixResonances(airflow, ASPIRATION_RESONANCES);
}

export function renderMeow(random: Random, recipe: MeowRecipe): Signal {
  const dry = mixLayers([
    [renderVoice(random, recipe), 0],
    [renderAspiration(random, recipe.seconds), ASPIRATION_DB],
  ]);
  const reverb = { decaySeconds: recipe.reverbSeconds, wetDb: recipe.reverbDb, tapCount: 160 };
  return fadeEnds(applyReverb(dry, random, reverb), 0.01);
}
