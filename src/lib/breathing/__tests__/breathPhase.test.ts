import { BOX_BREATHING, FOUR_SEVEN_EIGHT, LONG_EXHALE } from "@/src/constants/patterns";

import { getBreathLevel, getBreathPhase } from "../breathPhase";
import { createThreeBreathPlan, LEAD_IN_SECONDS } from "../sessionPlan";

const BOX_PLAN = createThreeBreathPlan(BOX_BREATHING, false);
const LONG_EXHALE_PLAN = createThreeBreathPlan(LONG_EXHALE, false);

describe("getBreathPhase", () => {
  it.each([
    [-1, "leadIn", 0, 0],
    [1, "leadIn", 0, 0.5],
    [2, "inhale", 0, 0],
    [7, "hold", 0, 0.25],
    [10, "exhale", 0, 0],
    [17, "hold2", 0, 0.75],
    [18, "inhale", 1, 0],
    [49, "hold2", 2, 0.75],
    [50, "finished", 3, 1],
    [90, "finished", 3, 1],
  ])("at position %d of box breathing is %s", (position, name, breathIndex, progress) => {
    expect(getBreathPhase(BOX_PLAN, position)).toMatchObject({ name, breathIndex, progress });
  });

  it("skips a hold of 0 seconds", () => {
    expect(getBreathPhase(LONG_EXHALE_PLAN, 6).name).toBe("exhale");
  });

  it("is in breath 2 after 12 seconds of long exhale", () => {
    expect(getBreathPhase(LONG_EXHALE_PLAN, LEAD_IN_SECONDS + 12).breathIndex).toBe(1);
  });

  it("is 1 second into the exhale of breath 2 after 31 seconds of 4-7-8", () => {
    const plan = createThreeBreathPlan(FOUR_SEVEN_EIGHT, false);

    expect(getBreathPhase(plan, LEAD_IN_SECONDS + 31)).toEqual({
      name: "exhale",
      breathIndex: 1,
      progress: 0.125,
      durationSeconds: 8,
    });
  });
});

describe("getBreathLevel", () => {
  it.each([
    [1, 0],
    [3, 0.146],
    [4, 0.5],
    [8, 1],
    [11, 0.854],
    [16, 0],
    [50, 0],
  ])("at position %d of box breathing is %d", (position, expectedLevel) => {
    expect(getBreathLevel(BOX_PLAN, position)).toBeCloseTo(expectedLevel, 3);
  });
});
