import { NativeModules } from "react-native";

const nativeModule = {
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
};

// The library reads its native module when it is loaded.
NativeModules.HealthConnect = nativeModule;
const { createHealthService } = jest.requireActual<typeof import("../healthService.android")>(
  "../healthService.android",
);

describe("the Health Connect service", () => {
  it.each([
    ["unavailable", 1, false],
    ["in need of an update", 2, false],
    ["available", 3, true],
  ])("reports an SDK that is %s", async (_description, status, expected) => {
    nativeModule.getSdkStatus.mockResolvedValue(status);

    expect(await createHealthService().isAvailable()).toBe(expected);
  });

  it.each([
    ["write", true],
    ["read", false],
  ])("checks the granted permissions, here %s access", async (accessType, expected) => {
    nativeModule.requestPermission.mockResolvedValue([
      { accessType, recordType: "MindfulnessSession" },
    ]);

    expect(await createHealthService().requestPermission()).toBe(expected);
  });

  it("writes a breathing record keyed by the session's id", async () => {
    await createHealthService().writeMindfulMinutes(0, 2, "session-id");

    expect(nativeModule.insertRecords).toHaveBeenLastCalledWith([
      {
        recordType: "MindfulnessSession",
        mindfulnessSessionType: 2,
        startTime: "1970-01-01T00:00:00.000Z",
        endTime: "1970-01-01T00:02:00.000Z",
        metadata: { clientRecordId: "session-id", recordingMethod: 1 },
      },
    ]);
  });
});
