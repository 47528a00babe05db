import { ApiError, type ApiSchemas } from "@/src/services/apiService";
import { recordsMerged } from "@/src/store/actions";
import { updateCat } from "@/src/store/cat/thunks";
import { flushStorage } from "@/src/store/persistence/thunks";
import { feelingSaved, sessionSaved } from "@/src/store/slices/historySlice";
import { patternSaved } from "@/src/store/slices/patternsSlice";
import { syncSwitched } from "@/src/store/slices/syncSlice";
import { turnSyncOn } from "@/src/store/sync/joinGroup";
import { syncRecords } from "@/src/store/sync/syncRecords";
import { flushPromises, type TestApp } from "@/test/createTestStore";
import {
  createCat,
  createFeeling,
  createPattern,
  createRecordSet,
  createSession,
  TEST_START_TIME,
} from "@/test/fixtures";
import {
  createHistory,
  getServerGroup,
  goOffline,
  goOnline,
  launchDevice,
  launchLinkedDevice,
  launchSyncedDevice,
  rejectPushes,
  restartDevice,
} from "@/test/syncDevices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Returns the number of sessions in each push that had any. */
function getPushedSessionCounts({ services }: TestApp) {
  return services.api.requests
    .filter(({ name }) => name === "pushRecords")
    .map(({ parameters }) => (parameters[1] as ApiSchemas["PushRequest"]).records.sessions.length)
    .filter((count) => count > 0);
}

describe("uploading", () => {
  it("copies a session and its feeling to the other device", async () => {
    const phone = await launchSyncedDevice();
    const tablet = await launchLinkedDevice(phone);
    const session = createSession();

    phone.store.dispatch(sessionSaved(session));
    await flushPromises();
    phone.store.dispatch(feelingSaved(createFeeling(session, "tight")));
    await flushPromises();

    expect(tablet.store.getState().history).toEqual([
      { session, feeling: createFeeling(session, "tight") },
    ]);
  });

  it("copies the deletion of a pattern", async () => {
    const pattern = createPattern();
    const phone = await launchSyncedDevice({ patterns: [pattern] });
    const tablet = await launchLinkedDevice(phone);

    phone.store.dispatch(
      patternSaved({ ...pattern, deleted: true, updatedAt: TEST_START_TIME + 1 }),
    );
    await flushPromises();

    expect(tablet.store.getState().patterns).toMatchObject([{ deleted: true }]);
  });

  it("copies a history of several pages", async () => {
    const phone = await launchSyncedDevice({ history: createHistory(2500) });

    const tablet = await launchLinkedDevice(phone);

    expect(tablet.store.getState().history).toHaveLength(2500);
  });

  it("does not send back the history that it downloaded on joining", async () => {
    const phone = await launchSyncedDevice({ history: createHistory(3) });

    const tablet = await launchLinkedDevice(phone);

    expect(getPushedSessionCounts(tablet)).toEqual([]);
  });

  it("uploads an edit made while a push is in flight", async () => {
    const phone = await launchSyncedDevice();
    phone.services.api.setInterceptor(({ name }, send) => {
      const result = send();
      if (name === "pushRecords" && phone.store.getState().cat?.name === "First") {
        phone.store.dispatch(updateCat({ name: "Second" }));
      }
      return result;
    });

    phone.store.dispatch(updateCat({ name: "First" }));
    await flushPromises();

    expect(getServerGroup(phone).getRecords().cat?.name).toBe("Second");
  });

  it("uploads an offline edit after a restart", async () => {
    const phone = await launchSyncedDevice();
    goOffline(phone);
    phone.store.dispatch(updateCat({ name: "Tofu" }));

    const restartedPhone = await restartDevice(phone);

    expect(getServerGroup(restartedPhone).getRecords().cat?.name).toBe("Tofu");
  });

  it("resumes an interrupted first upload at the last acknowledged session", async () => {
    const phone = await launchDevice({ history: createHistory(1500) });
    rejectPushes(
      phone,
      new ApiError("unreachable"),
      ({ sessions }) => sessions[0]?.startedAt > TEST_START_TIME,
    );
    await phone.store.dispatch(turnSyncOn());
    await flushPromises();

    const restartedPhone = await restartDevice(phone);

    expect(getPushedSessionCounts(restartedPhone)).toEqual([501]);
  });

  it("uploads what changed while sync was off once it is on again", async () => {
    const phone = await launchSyncedDevice();
    phone.store.dispatch(syncSwitched({ isOn: false }));
    phone.store.dispatch(updateCat({ name: "Tofu" }));

    await phone.store.dispatch(turnSyncOn());
    await flushPromises();

    expect(getServerGroup(phone).getRecords().cat?.name).toBe("Tofu");
  });

  it("writes under 200 kB for one session while 20,000 await their first upload", async () => {
    const phone = await launchDevice({ history: createHistory(20_000) });
    rejectPushes(phone, new ApiError("unreachable"), () => true);
    await phone.store.dispatch(turnSyncOn());
    await flushPromises();
    await phone.store.dispatch(flushStorage());
    const writeEntries = jest.spyOn(phone.services.storage, "writeEntries");

    phone.store.dispatch(sessionSaved(createSession()));
    await flushPromises();
    await phone.store.dispatch(flushStorage());

    expect(writeEntries).toHaveBeenCalled();
    expect(Buffer.byteLength(writeEntries.mock.calls.flat(3).join(""))).toBeLessThan(200_000);
  });
});

describe("an imported backup", () => {
  it("has its sessions uploaded", async () => {
    const phone = await launchSyncedDevice();
    const records = createRecordSet({ sessions: [createSession({ startedAt: 1000 })] });

    phone.store.dispatch(recordsMerged({ records, origin: "backup" }));
    await flushPromises();

    expect(getServerGroup(phone).getRecords().sessions).toMatchObject([{ startedAt: 1000 }]);
  });

  it("has its cat copied to the other device", async () => {
    const phone = await launchSyncedDevice();
    const tablet = await launchLinkedDevice(phone);
    const cat = createCat({ name: "Tofu", updatedAt: TEST_START_TIME + 1 });

    phone.store.dispatch(recordsMerged({ records: createRecordSet({ cat }), origin: "backup" }));
    await flushPromises();

    expect(tablet.store.getState().cat?.name).toBe("Tofu");
  });
});

describe("conflicts", () => {
  it("lets a later edit win although its device's clock is a year behind", async () => {
    const phone = await launchSyncedDevice();
    const tablet = await launchLinkedDevice(phone);
    tablet.services.clock.setTime("2026-01-11T08:00:00Z");
    phone.store.dispatch(updateCat({ name: "Earlier" }));
    await flushPromises();

    tablet.store.dispatch(updateCat({ name: "Later" }));
    await flushPromises();

    expect(phone.store.getState().cat?.name).toBe("Later");
  });

  it("gives a tie to the edit that reached the server first", async () => {
    const phone = await launchSyncedDevice();
    const tablet = await launchLinkedDevice(phone);
    goOffline(tablet);
    tablet.store.dispatch(updateCat({ name: "Second" }));
    phone.store.dispatch(updateCat({ name: "First" }));
    await flushPromises();

    await goOnline(tablet);

    expect([phone, tablet].map(({ store }) => store.getState().cat?.name)).toEqual([
      "First",
      "First",
    ]);
  });
});

describe("a restored server database", () => {
  it("gets the lost records again, and the device keeps them", async () => {
    const phone = await launchSyncedDevice();
    const restoreBackup = getServerGroup(phone).createBackup();
    phone.store.dispatch(sessionSaved(createSession()));
    await flushPromises();

    restoreBackup();
    phone.services.lifecycle.setForeground(true);
    await flushPromises();

    expect(getServerGroup(phone).getRecords().sessions).toHaveLength(1);
    expect(phone.store.getState().history).toHaveLength(1);
  });

  it("is pulled again only once storage no longer holds the old cursor", async () => {
    const phone = await launchSyncedDevice();
    const restoreBackup = getServerGroup(phone).createBackup();
    phone.store.dispatch(sessionSaved(createSession()));
    await flushPromises();
    await phone.store.dispatch(flushStorage());
    restoreBackup();
    const storedCursors: unknown[] = [];
    phone.services.api.setInterceptor(({ name, parameters }, send) => {
      if (name === "pullRecords" && parameters[1] === null) {
        storedCursors.push(
          JSON.parse(phone.services.storage.values.get("sync")!).membership.cursor,
        );
      }
      return send();
    });

    await phone.store.dispatch(syncRecords());

    expect(storedCursors).toEqual([null]);
  });
});
