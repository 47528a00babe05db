import { toGain } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { drawNormal, drawUniform } from "../distributions";
import { LOOP_SECONDS } from "../events";
import { applyResonance, applyReverb } from "../filters";
import { type Band, createBandNoise } from "../noise";
import { addSignal, createSignal, mixLayers, renderTone, type Signal } from "../signal";

interface Voice {
  carrierHz: number;
  chirpsPerLoop: number;
  pulsesPerChirp: number;
  pulseRateHz: number;
  levelDb: number;
}

const VOICES: Voice[] = [
  { carrierHz: 2900, chirpsPerLoop: 48, pulsesPerChirp: 7, pulseRateHz: 55, levelDb: 0 },
  { carrierHz: 2800, chirpsPerLoop: 37, pulsesPerChirp: 7, pulseRateHz: 50, levelDb: -9 },
  { carrierHz: 4450, chirpsPerLoop: 59, pulsesPerChirp: 3, pulseRateHz: 28, levelDb: -11 },
];
const CHORUS_HZ = 4400;
// prettier-ignore
const BACKGROUND_BANDS: Band[] = [[125, 0], [250, -2], [500, -5], [1000, -8], [2000, -13]];

function addChirp(target: Signal, random: Random, voice: Voice, startSeconds: number): void {
  const pulseSeconds = 0.65 / voice.pulseRateHz;
  for (let pulseIndex = 0; pulseIndex < voice.pulsesPerChirp; pulseIndex++) {
    const pulseHz = voice.carrierHz * (1 + 0.004 * drawNormal(random));
    const pulse = renderTone(
      pulseSeconds,
      (time) => pulseHz * (1.025 - (0.05 * time) / pulseSeconds),
      (time) => Math.sin((Math.PI * time) / pulseSeconds) ** 2,
    );
    const pulseDb = voice.levelDb + drawNormal(random) - (pulseIndex === 0 ? 4 : 0);
    addSignal(target, pulse, toGain(pulseDb), startSeconds + pulseIndex / voice.pulseRateHz);
  }
}

export function renderCrickets(random: Random): Signal {
  const chirps = createSignal(LOOP_SECONDS);
  for (const voice of VOICES) {
    const offset = drawUniform(random, 0.5, 1.5);
    for (let chirpIndex = 0; chirpIndex < voice.chirpsPerLoop; chirpIndex++) {
      const progress = (chirpIndex + offset + 0.06 * drawNormal(random)) / voice.chirpsPerLoop;
      addChirp(chirps, random, voice, progress * LOOP_SECONDS);
    }
  }
  const chorus = createBandNoise(random, LOOP_SECONDS, [[CHORUS_HZ, 0]], {
    depthDb: 3,
    rateHz: 20,
  });
  return mixLayers([
    [applyReverb(chirps, random, { decaySeconds: 0.5, wetDb: -12, tapCount: 160 }), 0],
    [applyResonance(chorus, CHORUS_HZ, 8), -12],
    [createBandNoise(random, LOOP_SECONDS, BACKGROUND_BANDS, { depthDb: 2, rateHz: 0.3 }), -17],
  ]);
}
