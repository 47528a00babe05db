import { ApiError, type ApiErrorCode, type ApiSchemas } from "@/src/services/apiService";
import type { StoredState } from "@/src/store/persistence/storedState";
import { flushStorage } from "@/src/store/persistence/thunks";
import { acceptInvitation, redeemLinkCode, turnSyncOn } from "@/src/store/sync/joinGroup";
import { createLinkCode } from "@/src/store/sync/manageGroup";

import { createTestStore, flushPromises, type TestApp } from "./createTestStore";
import { createFakeApi } from "./fakes/fakeApi";
import { createFakeServer } from "./fakes/fakeServer";
import { createFakeStorage } from "./fakes/fakeStorage";
import { createSession, TEST_START_TIME } from "./fixtures";
import { createOnboardedState } from "./storedState";

export function launchDevice(state: StoredState = {}, server = createFakeServer()) {
  return createTestStore({
    state: createOnboardedState(state),
    services: { api: createFakeApi(server) },
  });
}

/** Launches a device, turns sync on and waits for the first upload. */
export async function launchSyncedDevice(state: StoredState = {}) {
  const device = await launchDevice(state);
  await device.store.dispatch(turnSyncOn());
  await flushPromises();
  return device;
}

export async function linkDevices(host: TestApp, guest: TestApp) {
  const { code } = await host.store.dispatch(createLinkCode());
  await guest.store.dispatch(acceptInvitation(await guest.store.dispatch(redeemLinkCode(code))));
  await flushPromises();
}

/** Launches a device and links it to the group of `host`. */
export async function launchLinkedDevice(host: TestApp, state: StoredState = {}) {
  const guest = await launchDevice(state, host.services.api.server);
  await linkDevices(host, guest);
  return guest;
}

/** Ends the app's process, whose requests then never complete, and launches it again. */
export async function restartDevice({ store, services }: TestApp) {
  await store.dispatch(flushStorage());
  services.api.setInterceptor(() => new Promise(() => {}));
  services.lifecycle.setForeground(false);
  await flushPromises();
  const { clock, token } = services;
  const storage = createFakeStorage([...services.storage.values]);
  return createTestStore({
    services: { api: createFakeApi(services.api.server), clock, storage, token },
  });
}

export function getServerGroup({ store, services }: TestApp) {
  const deviceId = store.getState().sync.membership?.deviceId;
  return services.api.server.devices.find(({ id }) => id === deviceId)!.group;
}

/** Makes each request of `device` fail with `code` before it reaches the server. */
export function failRequests({ services }: TestApp, code: ApiErrorCode = "unreachable") {
  services.api.setInterceptor(() => Promise.reject(new ApiError(code)));
}

export function goOffline(device: TestApp) {
  failRequests(device);
  device.services.network.setOnline(false);
}

export function goOnline({ services }: TestApp) {
  services.api.setInterceptor(null);
  services.network.setOnline(true);
  return flushPromises();
}

export function createHistory(length: number) {
  return Array.from({ length }, (_, index) => ({
    session: createSession({ startedAt: TEST_START_TIME + index * 1000 }),
    feeling: null,
  }));
}

/** Rejects each push for which `isRejected` is true. */
export function rejectPushes(
  { services }: TestApp,
  error: ApiError,
  isRejected: (records: ApiSchemas["RecordSet"]) => boolean,
) {
  services.api.setInterceptor(({ name, parameters }, send) => {
    const body = parameters[1] as ApiSchemas["PushRequest"];
    return name === "pushRecords" && isRejected(body.records) ? Promise.reject(error) : send();
  });
}
