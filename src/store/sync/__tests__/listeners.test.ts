import { updateCat } from "@/src/store/cat/thunks";
import { syncSwitched } from "@/src/store/slices/syncSlice";
import { selectSyncPhase } from "@/src/store/sync/selectors";
import { flushPromises, type TestApp } from "@/test/createTestStore";
import {
  failRequests,
  getServerGroup,
  goOffline,
  goOnline,
  launchLinkedDevice,
  launchSyncedDevice,
} from "@/test/syncDevices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function renameCat({ store }: TestApp) {
  store.dispatch(updateCat({ name: "Tofu" }));
  await flushPromises();
}

describe("retries", () => {
  it("doubles the delay after each failure", async () => {
    const phone = await launchSyncedDevice();
    jest.spyOn(Math, "random").mockReturnValue(0);
    const startTime = Date.now();
    const attemptTimes: number[] = [];
    phone.services.api.setInterceptor(() => {
      attemptTimes.push(Date.now() - startTime);
      throw new Error("The connection was reset");
    });

    await renameCat(phone);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(attemptTimes).toEqual([0, 2000, 6000, 14_000]);
  });

  it("is paused during an outage and up to date after it", async () => {
    const phone = await launchSyncedDevice();
    failRequests(phone, "databaseUnavailable");
    await renameCat(phone);
    expect(selectSyncPhase(phone.store.getState())).toBe("paused");

    phone.services.api.setInterceptor(null);
    await jest.advanceTimersByTimeAsync(2000);

    expect(selectSyncPhase(phone.store.getState())).toBe("upToDate");
  });

  it("uploads without a delay when the network returns", async () => {
    const phone = await launchSyncedDevice();
    goOffline(phone);
    await renameCat(phone);

    await goOnline(phone);

    expect(getServerGroup(phone).getRecords().cat?.name).toBe("Tofu");
  });

  it("sends nothing once sync is off", async () => {
    const phone = await launchSyncedDevice();
    failRequests(phone);
    await renameCat(phone);

    phone.store.dispatch(syncSwitched({ isOn: false }));
    phone.services.api.requests.length = 0;
    await renameCat(phone);
    phone.services.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(phone.services.api.requests).toEqual([]);
  });
});

describe("the socket", () => {
  it("is closed in the background", async () => {
    const { services } = await launchSyncedDevice();
    expect(services.api.server.sockets.size).toBe(1);

    services.lifecycle.setForeground(false);

    expect(services.api.server.sockets.size).toBe(0);
  });

  it("is closed when sync is turned off", async () => {
    const { store, services } = await launchSyncedDevice();

    store.dispatch(syncSwitched({ isOn: false }));

    expect(services.api.server.sockets.size).toBe(0);
  });

  it("is opened again after the server closes it", async () => {
    const { sockets } = (await launchSyncedDevice()).services.api.server;

    sockets.forEach((socket) => socket.close());
    await jest.advanceTimersByTimeAsync(2000);

    expect(sockets.size).toBe(1);
  });

  it("leaves a change made in the background to the next foreground", async () => {
    const phone = await launchSyncedDevice();
    const tablet = await launchLinkedDevice(phone);
    tablet.services.lifecycle.setForeground(false);
    await renameCat(phone);
    expect(tablet.store.getState().cat?.name).toBe("Miso");

    tablet.services.lifecycle.setForeground(true);
    await flushPromises();

    expect(tablet.store.getState().cat?.name).toBe("Tofu");
  });
});
