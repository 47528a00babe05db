import type { PhaseDurations } from "@/src/lib/records/pattern";

import { computeRamp } from "./gain";

interface WaveState {
  levelDb: number;
  /** 0 selects the dark loop and 1 the bright loop. */
  brightness: number;
}

/** An inhale or an exhale: an attack from `before`, a sweep, and a release to `after`. */
interface Sweep {
  before: WaveState;
  start: WaveState;
  end: WaveState;
  after: WaveState;
}

export const EMPTY_HOLD: WaveState = { levelDb: -23, brightness: 0 };
const FULL_HOLD: WaveState = { levelDb: -9, brightness: 0.7 };
const CREST: WaveState = { levelDb: 0, brightness: 1 };

const INHALE: Sweep = {
  before: EMPTY_HOLD,
  start: { levelDb: -14, brightness: 0.2 },
  end: CREST,
  after: FULL_HOLD,
};
const EXHALE: Sweep = {
  before: FULL_HOLD,
  start: CREST,
  end: { levelDb: -14, brightness: 0.15 },
  after: EMPTY_HOLD,
};

const ATTACK_SECONDS = 0.18;
const RELEASE_SECONDS = 0.25;

function blendStates(start: WaveState, end: WaveState, progress: number): WaveState {
  return {
    levelDb: start.levelDb + (end.levelDb - start.levelDb) * progress,
    brightness: start.brightness + (end.brightness - start.brightness) * progress,
  };
}

function getSweepState(sweep: Sweep, durationSeconds: number, elapsedSeconds: number): WaveState {
  const releaseStart = durationSeconds - RELEASE_SECONDS;
  if (elapsedSeconds >= releaseStart) {
    const releaseProgress = (elapsedSeconds - releaseStart) / RELEASE_SECONDS;
    return blendStates(sweep.end, sweep.after, computeRamp(releaseProgress));
  }
  const state = blendStates(sweep.start, sweep.end, elapsedSeconds / releaseStart);
  if (elapsedSeconds >= ATTACK_SECONDS) return state;
  return blendStates(sweep.before, state, computeRamp(elapsedSeconds / ATTACK_SECONDS));
}

/**
 * Returns the state of the wave at `cycleSeconds` into a breath. The attacks and releases make
 * all four phase boundaries audible; a hold of 0 seconds leaves a short dip.
 */
export function getWaveState(durations: PhaseDurations, cycleSeconds: number): WaveState {
  const { inhale, hold, exhale } = durations;
  const exhaleSeconds = cycleSeconds - inhale - hold;
  if (cycleSeconds < inhale) return getSweepState(INHALE, inhale, cycleSeconds);
  if (exhaleSeconds < 0) return FULL_HOLD;
  if (exhaleSeconds < exhale) return getSweepState(EXHALE, exhale, exhaleSeconds);
  return EMPTY_HOLD;
}
