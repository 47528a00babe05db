import { DeviceType } from "expo-device";

import type { WindDownCountdown } from "@/src/lib/widgets/types";

import { createLiveActivityService } from "../liveActivityService";

const COUNTDOWN: WindDownCountdown = {
  catName: "Miso",
  breed: "ginger",
  startsAt: 1000,
  endsAt: 301_000,
  pausedAt: null,
};

function createActivity() {
  return { update: jest.fn(), end: jest.fn() };
}

let mockFactory: { start: jest.Mock; getInstances: jest.Mock };
let mockDeviceType: DeviceType;

jest.mock("expo-device", () => ({
  DeviceType: jest.requireActual("expo-device").DeviceType,
  get deviceType() {
    return mockDeviceType;
  },
}));
jest.mock("expo-widgets", () => ({ createLiveActivity: () => mockFactory }));
jest.mock("../sharedImages", () => ({ shareImage: async () => "file:///group/face.webp" }));

function createService(
  activities: ReturnType<typeof createActivity>[] = [],
  deviceType = DeviceType.PHONE,
) {
  mockDeviceType = deviceType;
  mockFactory = {
    start: jest.fn(() => activities.push(createActivity())),
    getInstances: jest.fn(() => activities),
  };
  return { service: createLiveActivityService(), activities };
}

describe("the iOS Live Activity service", () => {
  it("starts an activity that becomes stale when the countdown ends", async () => {
    await createService().service.show(COUNTDOWN);

    expect(mockFactory.start).toHaveBeenCalledWith(
      expect.objectContaining({ endsAt: 301_000, faceImage: "file:///group/face.webp" }),
      undefined,
      new Date(301_000),
    );
  });

  it("updates the running activity without a stale date on a pause", async () => {
    const { service, activities } = createService([createActivity()]);

    await service.show({ ...COUNTDOWN, pausedAt: 61_000 });

    expect(activities[0].update).toHaveBeenCalledWith(
      expect.objectContaining({ pausedAt: 61_000 }),
      undefined,
    );
  });

  it("starts one activity for two concurrent calls", async () => {
    const { service } = createService();

    await Promise.all([service.show(COUNTDOWN), service.show(COUNTDOWN)]);

    expect(mockFactory.start).toHaveBeenCalledTimes(1);
  });

  it("ends an activity whose start was still in progress", async () => {
    const { service, activities } = createService();

    await Promise.all([service.show(COUNTDOWN), service.end()]);

    expect(activities[0].end).toHaveBeenCalledWith("immediate");
  });

  it("ends every activity that an earlier process left", async () => {
    const { service, activities } = createService([createActivity(), createActivity()]);

    await service.end();

    expect(activities.map(({ end }) => end.mock.calls.length)).toEqual([1, 1]);
  });

  it("does not call ActivityKit on a Mac", async () => {
    const { service } = createService([], DeviceType.DESKTOP);

    await service.show(COUNTDOWN);
    await service.end();

    expect(mockFactory.getInstances).not.toHaveBeenCalled();
  });

  it("resolves when Live Activities are turned off", async () => {
    const { service } = createService();
    mockFactory.start.mockImplementation(() => {
      throw new Error("LiveActivitiesNotSupportedException");
    });

    await expect(service.show(COUNTDOWN)).resolves.toBeUndefined();
  });
});
