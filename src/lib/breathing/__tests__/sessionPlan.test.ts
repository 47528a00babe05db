import { BOX_BREATHING, FOUR_SEVEN_EIGHT, LONG_EXHALE } from "@/src/constants/patterns";

import {
  createThreeBreathPlan,
  createWindDownPlan,
  getBreathingEndPosition,
  getBreathingSeconds,
  getElapsedBreathingSeconds,
  getTrackSeconds,
} from "../sessionPlan";

const FIVE_MINUTES = { minutes: 5, purrAfterBreath: false, purrFadesOut: false };

describe("a three-breath plan", () => {
  const plan = createThreeBreathPlan(LONG_EXHALE, false);

  it("keeps only the durations of its pattern", () => {
    expect(plan.durations).toEqual({ inhale: 4, hold: 0, exhale: 6, hold2: 0 });
  });

  it.each([
    [LONG_EXHALE.name, 30, LONG_EXHALE],
    [BOX_BREATHING.name, 48, BOX_BREATHING],
    [FOUR_SEVEN_EIGHT.name, 57, FOUR_SEVEN_EIGHT],
  ])("of %s breathes for %d seconds", (_name, expectedSeconds, pattern) => {
    expect(getBreathingSeconds(createThreeBreathPlan(pattern, false))).toBe(expectedSeconds);
  });

  it("has a track that adds a 2-second lead-in and 2 silent seconds", () => {
    expect(getTrackSeconds(plan)).toBe(34);
  });

  it("is no longer with the purr", () => {
    expect(getTrackSeconds(createThreeBreathPlan(LONG_EXHALE, true))).toBe(34);
  });

  it.each([
    [1, 0],
    [14, 12],
    [90, 30],
  ])("at position %d has %d seconds of breathing", (position, expectedSeconds) => {
    expect(getElapsedBreathingSeconds(plan, position)).toBe(expectedSeconds);
  });
});

describe("a 5-minute Wind down plan", () => {
  it("breathes for 300 seconds when the cycle divides the length", () => {
    expect(getBreathingSeconds(createWindDownPlan(LONG_EXHALE, FIVE_MINUTES))).toBe(300);
  });

  it("finishes breath 16 of 4-7-8, at 304 seconds", () => {
    const plan = createWindDownPlan(FOUR_SEVEN_EIGHT, FIVE_MINUTES);

    expect([plan.breathCount, getBreathingSeconds(plan)]).toEqual([16, 304]);
  });

  it("puts the purr's 60-second fade-out after the last breath", () => {
    const plan = createWindDownPlan(LONG_EXHALE, { ...FIVE_MINUTES, purrFadesOut: true });

    expect([getBreathingEndPosition(plan), getTrackSeconds(plan)]).toEqual([302, 364]);
  });
});
