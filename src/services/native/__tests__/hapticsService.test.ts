import { impactAsync } from "expo-haptics";

import { createHapticsService } from "@/src/services/native/hapticsService";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));
jest.useFakeTimers();

describe("createHapticsService", () => {
  it.each([
    ["inhale", ["light", "medium"]],
    ["exhale", ["soft"]],
    ["finished", ["soft", "soft", "soft"]],
  ] as const)("plays the cue %s as %j", (cue, expectedStyles) => {
    jest.mocked(impactAsync).mockClear();

    createHapticsService().playCue(cue);
    jest.runAllTimers();

    expect(jest.mocked(impactAsync).mock.calls.flat()).toEqual(expectedStyles);
  });
});
