import { ApiError } from "@/src/services/apiService";
import { updateCat } from "@/src/store/cat/thunks";
import { deletePattern } from "@/src/store/patterns/thunks";
import { sessionSaved } from "@/src/store/slices/historySlice";
import { turnSyncOn } from "@/src/store/sync/joinGroup";
import { selectSyncPhase } from "@/src/store/sync/selectors";
import { flushPromises } from "@/test/createTestStore";
import {
  createCat,
  createPattern,
  createRecordSet,
  createSession,
  TEST_START_TIME,
} from "@/test/fixtures";
import {
  createHistory,
  getServerGroup,
  launchDevice,
  launchLinkedDevice,
  launchSyncedDevice,
  rejectPushes,
} from "@/test/syncDevices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("refused records", () => {
  it("skips one rejected record, uploads the others and reports it", async () => {
    const history = createHistory(9);
    const phone = await launchDevice({ history });
    rejectPushes(phone, new ApiError("invalidRequest"), ({ sessions }) =>
      sessions.some(({ id }) => id === history[3].session.id),
    );

    await phone.store.dispatch(turnSyncOn());
    await flushPromises();

    expect(getServerGroup(phone).getRecords().sessions).toHaveLength(8);
    expect(phone.store.getState().sync.membership?.hasSkippedRecords).toBe(true);
  });

  it("pauses with the outbox intact if the server rejects every record", async () => {
    const phone = await launchDevice({ history: createHistory(100) });
    rejectPushes(phone, new ApiError("invalidRequest"), () => true);

    await phone.store.dispatch(turnSyncOn());
    await flushPromises();

    expect(selectSyncPhase(phone.store.getState())).toBe("paused");
    expect(phone.store.getState().sync.membership?.outbox.fullUploadFrom).toBe(0);
  });

  it("splits a batch whose body is too large", async () => {
    const phone = await launchDevice({ history: createHistory(10) });
    rejectPushes(phone, new ApiError("bodyTooLarge"), ({ sessions }) => sessions.length > 3);

    await phone.store.dispatch(turnSyncOn());
    await flushPromises();

    expect(getServerGroup(phone).getRecords().sessions).toHaveLength(10);
  });

  it("skips a pulled record that this version cannot store, and reports it", async () => {
    const phone = await launchSyncedDevice();
    const cat = createCat({ breed: "sphynx" as never, updatedAt: TEST_START_TIME + 1 });
    const records = createRecordSet({ cat, patterns: [createPattern()] });
    getServerGroup(phone).pushRecords("newer-device", { cursor: null, records });

    phone.services.lifecycle.setForeground(true);
    await flushPromises();

    expect(phone.store.getState()).toMatchObject({
      cat: { breed: "ginger" },
      patterns: [{ name: "Slow tide" }],
      sync: { membership: { hasSkippedRecords: true } },
    });
  });
});

describe("a full group", () => {
  async function launchFullGroup() {
    const phone = await launchSyncedDevice({ patterns: [createPattern()] });
    const tablet = await launchLinkedDevice(phone);
    rejectPushes(phone, new ApiError("recordLimitReached"), ({ sessions }) => sessions.length > 0);
    phone.store.dispatch(sessionSaved(createSession()));
    await flushPromises();
    return { phone, tablet };
  }

  it("pauses sync with the reason", async () => {
    const { phone } = await launchFullGroup();

    expect(phone.store.getState().syncStatus.failure).toEqual({ reason: "recordLimitReached" });
  });

  it("still copies the deletion of a pattern", async () => {
    const { phone, tablet } = await launchFullGroup();

    phone.store.dispatch(deletePattern(phone.store.getState().patterns[0].id));
    await flushPromises();

    expect(tablet.store.getState().patterns).toMatchObject([{ deleted: true }]);
  });

  it.each([
    ["phone", "tablet"],
    ["tablet", "phone"],
  ] as const)("still copies a rename from the %s to the %s", async (sender, receiver) => {
    const devices = await launchFullGroup();

    devices[sender].store.dispatch(updateCat({ name: "Tofu" }));
    await flushPromises();

    expect(devices[receiver].store.getState().cat?.name).toBe("Tofu");
  });
});
