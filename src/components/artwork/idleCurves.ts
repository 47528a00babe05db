/** Keyframes of one idle loop. `inputRange` is in milliseconds and `outputRange` is from 0 to 1. */
interface Curve {
  inputRange: number[];
  outputRange: number[];
}

export const IDLE_LOOP_MS = 20_000;

const BREATH_STARTS_MS = [0, 5000, 10_000, 15_000];
const BREATH_MS = 5000;
/** An idle breath is shallower than a guided one. */
const BREATH_LEVEL = 0.7;

// The intervals are uneven, so that the loop is hard to notice.
const TAIL_SWAY_STARTS_MS = [3200, 4800, 13_400];
const TAIL_SWAY_MS = 1600;
const BLINK_STARTS_MS = [2400, 7900, 8350, 12_600, 17_700];

/** The native driver interpolates linearly, so a smooth curve needs this many samples. */
const SAMPLES_PER_PULSE = 20;

function createCurve(startTimes: number[], keyframes: [offsetMs: number, value: number][]): Curve {
  return {
    inputRange: startTimes.flatMap((start) => keyframes.map(([offsetMs]) => start + offsetMs)),
    outputRange: startTimes.flatMap(() => keyframes.map(([, value]) => value)),
  };
}

function createPulseCurve(startTimes: number[], durationMs: number, peak: number): Curve {
  return createCurve(
    startTimes,
    Array.from({ length: SAMPLES_PER_PULSE + 1 }, (_, index) => [
      (index * durationMs) / SAMPLES_PER_PULSE,
      peak * Math.sin((Math.PI * index) / SAMPLES_PER_PULSE) ** 2,
    ]),
  );
}

/** Takes one frame's opacity at each stage of a blink, and cross-fades between the stages. */
function createBlinkCurve(stages: { open: number; half: number; closed: number }): Curve {
  return createCurve(BLINK_STARTS_MS, [
    [0, stages.open],
    [40, stages.half],
    [80, stages.closed],
    [150, stages.closed],
    [200, stages.half],
    [250, stages.open],
  ]);
}

export const IDLE_CURVES = {
  breath: createPulseCurve(BREATH_STARTS_MS, BREATH_MS, BREATH_LEVEL),
  tail: createPulseCurve(TAIL_SWAY_STARTS_MS, TAIL_SWAY_MS, 1),
  openEyes: createBlinkCurve({ open: 1, half: 0, closed: 0 }),
  halfEyes: createBlinkCurve({ open: 0, half: 1, closed: 0 }),
  closedEyes: createBlinkCurve({ open: 0, half: 0, closed: 1 }),
};
