import { authorizationStatusFor, saveCategorySample } from "@kingstinct/react-native-healthkit";

import { createHealthService } from "../healthService";

jest.mock("@kingstinct/react-native-healthkit", () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  CategoryValueNotApplicable: { notApplicable: 0 },
  authorizationStatusFor: jest.fn(),
  requestAuthorization: async () => true,
  saveCategorySample: jest.fn(),
}));

describe("the HealthKit service", () => {
  it.each([
    [1, false],
    [2, true],
  ])("takes the result of a request from authorization status %i", async (status, expected) => {
    jest.mocked(authorizationStatusFor).mockReturnValue(status);

    expect(await createHealthService().requestPermission()).toBe(expected);
  });

  it("writes a mindful session of the given length", async () => {
    (saveCategorySample as jest.Mock).mockResolvedValue({ uuid: "sample" });

    await createHealthService().writeMindfulMinutes(0, 2, "session-id");

    expect(saveCategorySample).toHaveBeenLastCalledWith(
      "HKCategoryTypeIdentifierMindfulSession",
      0,
      new Date(0),
      new Date(120_000),
    );
  });

  it("rejects if HealthKit returns no sample", async () => {
    jest.mocked(saveCategorySample).mockResolvedValue(undefined);

    await expect(createHealthService().writeMindfulMinutes(0, 1, "session-id")).rejects.toThrow(
      "HealthKit saved no sample for sessionId session-id",
    );
  });
});
