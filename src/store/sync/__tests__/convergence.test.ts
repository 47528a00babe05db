import * as fc from "fast-check";

import { DAY_MS } from "@/src/constants/time";
import { getNextUpdatedAt } from "@/src/lib/records/mergeRecords";
import { ApiError } from "@/src/services/apiService";
import { updateCat } from "@/src/store/cat/thunks";
import { feelingSaved, sessionSaved } from "@/src/store/slices/historySlice";
import { patternSaved } from "@/src/store/slices/patternsSlice";
import { selectSyncPhase } from "@/src/store/sync/selectors";
import { flushPromises, type TestApp } from "@/test/createTestStore";
import { createPattern, createSession, TEST_START_TIME } from "@/test/fixtures";
import {
  failRequests,
  getServerGroup,
  launchLinkedDevice,
  launchSyncedDevice,
  restartDevice,
} from "@/test/syncDevices";

const SEED = 20270111;
const RUN_COUNT = 30;
const PATTERN_ID = "22222222-2222-4222-8222-222222222222";
const CLOCK_OFFSETS_MS = [0, 1, -400 * DAY_MS, 30 * DAY_MS];
/** Above the longest backoff. */
const SETTLING_TIME_MS = 400_000;

beforeEach(() => jest.useFakeTimers());

/** What can happen on one device. `value` is a small random integer. */
const DEVICE_STEPS: Record<string, (device: TestApp, value: number) => unknown> = {
  renameCat: ({ store }, value) => store.dispatch(updateCat({ name: `Cat ${value}` })),
  saveSession: ({ store, services }) =>
    store.dispatch(sessionSaved(createSession({ startedAt: services.clock.getTime() }))),
  saveFeeling({ store, services }, value) {
    const entry = store.getState().history[value % 2];
    if (!entry) return;
    const updatedAt = getNextUpdatedAt(entry.feeling, services.clock.getTime());
    const feelingValue = value < 5 ? "tight" : "softer";
    store.dispatch(
      feelingSaved({ sessionId: entry.session.id, value: feelingValue, at: updatedAt, updatedAt }),
    );
  },
  savePattern({ store, services }, hold) {
    const updatedAt = getNextUpdatedAt(store.getState().patterns[0], services.clock.getTime());
    store.dispatch(
      patternSaved(createPattern({ id: PATTERN_ID, hold, deleted: hold > 7, updatedAt })),
    );
  },
  setClock: ({ services }, value) =>
    services.clock.setTime(TEST_START_TIME + CLOCK_OFFSETS_MS[value % CLOCK_OFFSETS_MS.length]),
  dropRequests: (device) => failRequests(device),
  dropPushResponses: ({ services }) =>
    services.api.setInterceptor(({ name }, send) => {
      const result = send();
      return name === "pushRecords" ? Promise.reject(new ApiError("unreachable")) : result;
    }),
  dropPullResponses: ({ services }) =>
    services.api.setInterceptor(({ name }, send) => {
      const result = send();
      return name === "pullRecords" ? Promise.reject(new ApiError("unreachable")) : result;
    }),
  delayResponses: ({ services }) =>
    services.api.setInterceptor((_request, send) => {
      const result = send();
      return new Promise((resolve) => setTimeout(resolve, 1000, result));
    }),
  healNetwork: ({ services }) => services.api.setInterceptor(null),
  advanceTime: (_device, value) => jest.advanceTimersByTimeAsync(value * 500),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(DEVICE_STEPS), "restart", "restoreDatabase"),
  deviceIndex: fc.nat(2),
  value: fc.nat(9),
});

function getSyncedRecords({ store }: TestApp) {
  const { cat, patterns, history, letters } = store.getState();
  return {
    cat,
    patterns,
    history: Object.fromEntries(history.map((entry) => [entry.session.id, entry])),
    letters: Object.fromEntries(letters.items.map((letter) => [letter.weekStart, letter])),
  };
}

it("converges three devices under random edits, lost responses, wrong clocks and restores", () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }), async (steps) => {
      jest.clearAllTimers();
      const host = await launchSyncedDevice();
      const devices = [host, await launchLinkedDevice(host), await launchLinkedDevice(host)];
      const restoreDatabase = getServerGroup(host).createBackup();

      for (const { name, deviceIndex, value } of steps) {
        if (name === "restart") devices[deviceIndex] = await restartDevice(devices[deviceIndex]);
        else if (name === "restoreDatabase") restoreDatabase();
        else await DEVICE_STEPS[name](devices[deviceIndex], value);
        await flushPromises();
      }
      const newestCatTime = Math.max(
        ...devices.map(({ store }) => store.getState().cat!.updatedAt),
      );
      for (const { services } of devices) services.api.setInterceptor(null);
      host.services.api.server.sockets.forEach((socket) => socket.close());
      await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);

      const [first, second, third] = devices.map(getSyncedRecords);
      expect(second).toEqual(first);
      expect(third).toEqual(first);
      expect(first.cat?.updatedAt).toBe(newestCatTime);
      expect(Object.keys(first.history)).toHaveLength(
        steps.filter(({ name }) => name === "saveSession").length,
      );
      expect(devices.map(({ store }) => selectSyncPhase(store.getState()))).toEqual([
        "upToDate",
        "upToDate",
        "upToDate",
      ]);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  ));
