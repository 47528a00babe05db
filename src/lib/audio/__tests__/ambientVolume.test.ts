import { LONG_EXHALE } from "@/src/constants/patterns";
import { getAmbientVolume } from "@/src/lib/audio/ambientVolume";
import { createWindDownPlan } from "@/src/lib/breathing/sessionPlan";

function createPlan(purrFadesOut: boolean) {
  return createWindDownPlan(LONG_EXHALE, { minutes: 5, purrAfterBreath: true, purrFadesOut });
}

describe("getAmbientVolume", () => {
  it.each([
    [0, 0],
    [2, 0.5],
    [100, 1],
    [296, 0.5],
    [302, 0],
    [304, 0],
  ])("at position %d returns %d", (position, expectedVolume) => {
    expect(getAmbientVolume(createPlan(false), position)).toBe(expectedVolume);
  });

  it("fades with the purr after the last breath", () => {
    expect(getAmbientVolume(createPlan(true), 332)).toBe(0.5);
  });
});
