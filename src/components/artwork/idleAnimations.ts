import type { CSSAnimationKeyframes } from "react-native-reanimated";

import { CAT_CANVAS, MAX_BODY_SWELL, MAX_HEAD_LIFT, MAX_TAIL_DEGREES } from "./catGeometry";

// The periods differ, so that the combined movement does not repeat visibly.
const BREATH_PERIOD_MS = 5200;
const TAIL_PERIOD_MS = 7300;
const BLINK_PERIOD_MS = 4700;

/** An idle breath is shallower than a guided one. */
const IDLE_BREATH_LEVEL = 0.7;
const HEAD_LIFT_PERCENT = (100 * IDLE_BREATH_LEVEL * MAX_HEAD_LIFT) / CAT_CANVAS.height;

interface LoopStyle {
  animationName: CSSAnimationKeyframes;
  animationDuration: number;
  animationIterationCount: "infinite";
  animationTimingFunction: "ease-in-out" | "step-end";
}

function createLoop(periodMs: number, keyframes: CSSAnimationKeyframes): LoopStyle {
  return {
    animationName: keyframes,
    animationDuration: periodMs,
    animationIterationCount: "infinite",
    animationTimingFunction: "ease-in-out",
  };
}

function createBlinkLoop(keyframes: CSSAnimationKeyframes): LoopStyle {
  return { ...createLoop(BLINK_PERIOD_MS, keyframes), animationTimingFunction: "step-end" };
}

export const IDLE_ANIMATIONS = {
  body: createLoop(BREATH_PERIOD_MS, {
    "0%, 100%": { transform: [{ scaleY: 1 }] },
    "42%": { transform: [{ scaleY: 1 + IDLE_BREATH_LEVEL * MAX_BODY_SWELL }] },
  }),
  head: createLoop(BREATH_PERIOD_MS, {
    "0%, 100%": { transform: [{ translateY: "0%" }] },
    "42%": { transform: [{ translateY: `${-HEAD_LIFT_PERCENT}%` }] },
  }),
  tail: createLoop(TAIL_PERIOD_MS, {
    "0%, 50%, 74%, 100%": { transform: [{ rotate: "0deg" }] },
    "62%, 86%": { transform: [{ rotate: `${MAX_TAIL_DEGREES}deg` }] },
  }),
};

/** One blink shows the eyes half closed, closed, and half closed again. */
export const BLINK_ANIMATIONS = {
  open: createBlinkLoop({ "0%, 100%": { opacity: 1 }, "95%": { opacity: 0 } }),
  half: createBlinkLoop({ "0%, 96%, 100%": { opacity: 0 }, "95%, 98%": { opacity: 1 } }),
  closed: createBlinkLoop({ "0%, 98%, 100%": { opacity: 0 }, "96%": { opacity: 1 } }),
};
