import { ApiError } from "@/src/services/apiService";
import { dataErased } from "@/src/store/actions";
import { updateCat } from "@/src/store/cat/thunks";
import { sessionSaved } from "@/src/store/slices/historySlice";
import { SyncCancelledError } from "@/src/store/sync/failures";
import { declineInvitation, redeemLinkCode, turnSyncOn } from "@/src/store/sync/joinGroup";
import {
  createLinkCode,
  deleteCloudCopy,
  loadDevices,
  unlinkOtherDevice,
  unlinkThisDevice,
} from "@/src/store/sync/manageGroup";
import { selectSyncPhase } from "@/src/store/sync/selectors";
import { createTestStore, flushPromises, type TestApp } from "@/test/createTestStore";
import { createCat, createSession, TEST_START_TIME } from "@/test/fixtures";
import {
  failRequests,
  getServerGroup,
  goOffline,
  goOnline,
  launchDevice,
  launchLinkedDevice,
  launchSyncedDevice,
  linkDevices,
  rejectPushes,
  restartDevice,
} from "@/test/syncDevices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createOneSessionState() {
  return { history: [{ session: createSession(), feeling: null }] };
}

function getDeviceId({ store }: TestApp) {
  return store.getState().sync.membership!.deviceId;
}

describe("joining", () => {
  it("keeps the group's cat, even if this device's cat is newer", async () => {
    const phone = await launchSyncedDevice();
    const cat = createCat({ name: "Tofu", updatedAt: TEST_START_TIME + 60_000 });

    const tablet = await launchLinkedDevice(phone, { cat });

    expect([phone, tablet].map(({ store }) => store.getState().cat?.name)).toEqual([
      "Miso",
      "Miso",
    ]);
  });

  it("keeps the group's cat, even if it is uploaded only after this device has joined", async () => {
    const phone = await launchDevice();
    rejectPushes(phone, new ApiError("unreachable"), () => true);
    await phone.store.dispatch(turnSyncOn());
    const cat = createCat({ name: "Tofu", updatedAt: TEST_START_TIME + 60_000 });
    const tablet = await launchLinkedDevice(phone, { cat });

    await goOnline(phone);
    await jest.advanceTimersByTimeAsync(10_000);

    expect([phone, tablet].map(({ store }) => store.getState().cat?.name)).toEqual([
      "Miso",
      "Miso",
    ]);
  });

  it("merges both histories", async () => {
    const phone = await launchSyncedDevice(createOneSessionState());

    const tablet = await launchLinkedDevice(phone, createOneSessionState());

    expect([phone, tablet].map(({ store }) => store.getState().history.length)).toEqual([2, 2]);
  });

  it("deletes the cloud copy that the joining device had alone", async () => {
    const phone = await launchSyncedDevice();
    const tablet = await launchDevice({}, phone.services.api.server);
    await tablet.store.dispatch(turnSyncOn());
    await flushPromises();
    const previousGroup = getServerGroup(tablet);

    await linkDevices(phone, tablet);

    expect(previousGroup.getRecords().cat).toBeNull();
    expect([...tablet.services.token.tokens.keys()]).toEqual([getDeviceId(tablet)]);
  });

  it("leaves no device in the group after a declined invitation", async () => {
    const phone = await launchSyncedDevice();
    const { store } = await launchDevice({}, phone.services.api.server);
    const { code } = await phone.store.dispatch(createLinkCode());

    await store.dispatch(declineInvitation(await store.dispatch(redeemLinkCode(code))));

    expect(await phone.store.dispatch(loadDevices())).toHaveLength(1);
  });

  it("registers once if sync is turned on twice at the same time", async () => {
    const { store, services } = await launchDevice();

    await Promise.all([store.dispatch(turnSyncOn()), store.dispatch(turnSyncOn())]);

    expect(services.api.server.devices).toHaveLength(1);
  });
});

describe("revocation", () => {
  it("turns sync off on an unlinked device and keeps its data", async () => {
    const phone = await launchSyncedDevice(createOneSessionState());
    const tablet = await launchLinkedDevice(phone);

    await phone.store.dispatch(unlinkOtherDevice(getDeviceId(tablet)));
    await flushPromises();

    expect(tablet.store.getState().sync).toEqual({
      membership: null,
      revocation: "deviceUnlinked",
    });
    expect(tablet.store.getState().history).toHaveLength(1);
  });

  it("uploads nothing from a device that was offline when the cloud copy was deleted", async () => {
    const phone = await launchSyncedDevice();
    const tablet = await launchLinkedDevice(phone);
    const group = getServerGroup(phone);
    goOffline(tablet);
    tablet.store.dispatch(sessionSaved(createSession()));

    await phone.store.dispatch(deleteCloudCopy());
    await goOnline(tablet);

    expect(tablet.store.getState().sync.revocation).toBe("cloudCopyDeleted");
    expect(group.getRecords()).toMatchObject({ cat: null, sessions: [] });
  });

  it("completes a deletion whose first response was lost", async () => {
    const { store, services } = await launchSyncedDevice();
    services.lifecycle.setForeground(false);
    services.api.setInterceptor((_request, send) => {
      send();
      throw new ApiError("unreachable");
    });
    await expect(store.dispatch(deleteCloudCopy())).rejects.toThrow(ApiError);

    await store.dispatch(deleteCloudCopy());

    expect(store.getState().sync).toEqual({ membership: null, revocation: null });
  });

  it("does not report a deletion by a device that was already unlinked", async () => {
    const phone = await launchSyncedDevice();
    failRequests(phone, "deviceUnlinked");

    await expect(phone.store.dispatch(deleteCloudCopy())).rejects.toThrow();
  });

  it("lets a device whose token the server rejects unlink itself", async () => {
    const phone = await launchSyncedDevice();
    failRequests(phone, "unauthorized");

    await phone.store.dispatch(unlinkThisDevice());

    expect(phone.store.getState().sync.membership).toBeNull();
  });
});

describe("the token", () => {
  it("survives a read error, which only pauses sync", async () => {
    const phone = await launchSyncedDevice();
    jest.spyOn(phone.services.token, "readToken").mockRejectedValueOnce(new Error("Locked"));
    phone.store.dispatch(updateCat({ name: "Tofu" }));
    await flushPromises();
    expect(selectSyncPhase(phone.store.getState())).toBe("paused");

    await jest.advanceTimersByTimeAsync(2000);

    expect(getServerGroup(phone).getRecords().cat?.name).toBe("Tofu");
    expect(phone.services.api.server.devices).toHaveLength(1);
  });

  it("turns nothing on if an earlier install left it", async () => {
    const { token } = (await launchSyncedDevice()).services;

    const { store, services } = await createTestStore({ services: { token } });

    expect(selectSyncPhase(store.getState())).toBe("off");
    expect(services.api.requests).toEqual([]);
  });

  it("turns sync off with a reason if it is missing", async () => {
    const phone = await launchSyncedDevice();
    phone.services.token.tokens.clear();

    const { store } = await restartDevice(phone);

    expect(store.getState().sync).toEqual({ membership: null, revocation: "tokenMissing" });
  });

  it("leaves sync off if it cannot be stored", async () => {
    const { store, services } = await launchDevice();
    jest.spyOn(services.token, "writeToken").mockRejectedValue(new Error("Keystore failure"));

    await expect(store.dispatch(turnSyncOn())).rejects.toMatchObject({
      reason: "tokenUnavailable",
    });

    expect(store.getState().sync.membership).toBeNull();
  });
});

describe("erasing local data", () => {
  it("unlinks this device, removes its token and leaves the other device's data", async () => {
    const phone = await launchSyncedDevice(createOneSessionState());
    const tablet = await launchLinkedDevice(phone);

    tablet.store.dispatch(dataErased());
    await flushPromises();

    expect(await phone.store.dispatch(loadDevices())).toHaveLength(1);
    expect(tablet.services.token.tokens.size).toBe(0);
    expect(getServerGroup(phone).getRecords().sessions).toHaveLength(1);
  });

  it("discards a page that arrives afterwards", async () => {
    const phone = await launchSyncedDevice();
    const tablet = await launchLinkedDevice(phone);
    tablet.services.api.setInterceptor(({ name }, send) => {
      if (name === "pullRecords") tablet.store.dispatch(dataErased());
      return send();
    });

    phone.store.dispatch(updateCat({ name: "Tofu" }));
    await flushPromises();

    expect(tablet.store.getState().cat).toBeNull();
  });

  it("leaves sync off if a registration completes afterwards", async () => {
    const phone = await launchDevice();
    phone.services.api.setInterceptor(({ name }, send) => {
      if (name === "registerDevice") phone.store.dispatch(dataErased());
      return send();
    });

    await expect(phone.store.dispatch(turnSyncOn())).rejects.toThrow(SyncCancelledError);

    expect(selectSyncPhase(phone.store.getState())).toBe("off");
  });

  it("says so if the cloud copy could not be reached", async () => {
    const phone = await launchSyncedDevice();
    goOffline(phone);

    phone.store.dispatch(dataErased());
    await flushPromises();

    expect(phone.store.getState().toast?.message).toBe(
      "Couldn't reach the sync server, so your earlier cloud copy stays there.",
    );
  });
});
