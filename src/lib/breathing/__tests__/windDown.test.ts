import { LONG_EXHALE } from "@/src/constants/patterns";
import { createWindDownPlan } from "@/src/lib/breathing/sessionPlan";
import { formatRemainingTime, getDimLevel } from "@/src/lib/breathing/windDown";

describe("getDimLevel", () => {
  it("rises to 1 over 30 seconds and stays there", () => {
    expect([0, 15, 30, 200].map(getDimLevel)).toEqual([0, 0.5, 1, 1]);
  });
});

describe("formatRemainingTime", () => {
  const options = { minutes: 5, purrAfterBreath: false, purrFadesOut: false };

  it.each([
    [0, "5 minutes left"],
    [24, "1 minute left"],
    [25, "Less than a minute left"],
  ])("at breath index %i returns %s", (breathIndex, expectedText) => {
    const plan = createWindDownPlan(LONG_EXHALE, options);

    expect(formatRemainingTime(plan, breathIndex)).toBe(expectedText);
  });
});
