import {
  getCycleSeconds,
  LEAD_IN_SECONDS,
  type SessionPlan,
  SILENT_TAIL_SECONDS,
} from "@/src/lib/breathing/sessionPlan";
import type { PhaseDurations } from "@/src/lib/records/pattern";

import { toGain } from "./gain";
import {
  addSamples,
  applyFade,
  BLOCK_SAMPLE_COUNT,
  repeatSamples,
  resizeLoop,
  type Samples,
  toTrackSampleCount,
  TRACK_SAMPLE_RATE,
} from "./samples";
import { decodeWav, encodeWav } from "./wav";
import { EMPTY_HOLD, getWaveState } from "./waveEnvelope";

/** Short, so that the sound answers the tap that starts a session. */
const WAVE_FADE_IN_SECONDS = 0.2;
const WAVE_FADE_OUT_SECONDS = 0.5;

/** The contents of the WAV files in assets/sounds/session. */
export interface SessionSources {
  darkWave: Uint8Array;
  brightWave: Uint8Array;
  purr: Uint8Array;
}

function decodeSource(sources: SessionSources, name: keyof SessionSources): Samples {
  const { sampleRate, samples } = decodeWav(sources[name]);
  if (sampleRate !== TRACK_SAMPLE_RATE || samples.length === 0) {
    throw new RangeError(
      `sources.${name} must hold samples at ${TRACK_SAMPLE_RATE} Hz, ` +
        `got ${samples.length} at ${sampleRate} Hz`,
    );
  }
  return samples;
}

/** Mixes one breath from `dark` and `bright`, which are loops of exactly that length. */
function renderWaveCycle(durations: PhaseDurations, dark: Samples, bright: Samples): Samples {
  const cycle = new Int16Array(dark.length);
  for (let startIndex = 0; startIndex < cycle.length; startIndex += BLOCK_SAMPLE_COUNT) {
    const { levelDb, brightness } = getWaveState(durations, startIndex / TRACK_SAMPLE_RATE);
    const gain = toGain(levelDb);
    const brightGain = gain * brightness ** 2;
    const darkGain = gain - brightGain;
    const endIndex = startIndex + BLOCK_SAMPLE_COUNT;
    for (let index = startIndex; index < endIndex; index++) {
      cycle[index] = (dark[index] ?? 0) * darkGain + (bright[index] ?? 0) * brightGain;
    }
  }
  return cycle;
}

/** Fades in the end of the loop `dark`, which the start of the first cycle continues. */
function renderLeadIn(dark: Samples): Samples {
  const leadIn = dark.slice(-toTrackSampleCount(LEAD_IN_SECONDS));
  const gain = toGain(EMPTY_HOLD.levelDb);
  const fadeSampleCount = toTrackSampleCount(WAVE_FADE_IN_SECONDS);
  applyFade(leadIn.subarray(0, fadeSampleCount), 0, gain);
  applyFade(leadIn.subarray(fadeSampleCount), gain, gain);
  return leadIn;
}

function renderLastCycle(cycle: Samples): Samples {
  const lastCycle = cycle.slice();
  applyFade(lastCycle.subarray(-toTrackSampleCount(WAVE_FADE_OUT_SECONDS)), 1, 0);
  return lastCycle;
}

/** Renders what follows the last breath: the purr's fade-out, if any, and the silent tail. */
function renderEnding(purr: Samples, purrFadeOutSeconds: number): Samples[] {
  const silence = new Int16Array(toTrackSampleCount(SILENT_TAIL_SECONDS));
  if (purrFadeOutSeconds === 0) return [silence];

  const purrFadeOut = repeatSamples(purr, toTrackSampleCount(purrFadeOutSeconds));
  applyFade(purrFadeOut, 1, 0);
  return [purrFadeOut, silence];
}

/**
 * Returns the WAV file of `plan` as chunks to concatenate. Repeated cycles share one buffer, so
 * time and memory depend on the length of a cycle and not on `plan.breathCount`.
 */
export function renderSessionTrack(
  plan: SessionPlan,
  sources: SessionSources,
): Uint8Array<ArrayBuffer>[] {
  const { durations, breathCount } = plan;
  const cycleSampleCount = toTrackSampleCount(getCycleSeconds(durations));
  const dark = resizeLoop(decodeSource(sources, "darkWave"), cycleSampleCount);
  const bright = resizeLoop(decodeSource(sources, "brightWave"), cycleSampleCount);
  const purr = decodeSource(sources, "purr");

  const cycle = renderWaveCycle(durations, dark, bright);
  if (plan.purrAfterBreath) {
    const exhaleEndIndex = cycleSampleCount - toTrackSampleCount(durations.hold2);
    addSamples(cycle, purr, exhaleEndIndex - purr.length);
  }

  return encodeWav(TRACK_SAMPLE_RATE, [
    renderLeadIn(dark),
    ...Array.from({ length: breathCount - 1 }, () => cycle),
    renderLastCycle(cycle),
    ...renderEnding(purr, plan.purrFadeOutSeconds),
  ]);
}
