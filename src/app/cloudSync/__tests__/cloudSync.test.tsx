import { act, fireEvent, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/src/constants/time";
import { ApiError } from "@/src/services/apiService";
import { updateCat } from "@/src/store/cat/thunks";
import { turnSyncOn } from "@/src/store/sync/joinGroup";
import { createLinkCode, loadDevices, unlinkOtherDevice } from "@/src/store/sync/manageGroup";
import { type TestStoreOptions } from "@/test/createTestStore";
import { createFakeApi } from "@/test/fakes/fakeApi";
import { createCat } from "@/test/fixtures";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import {
  getServerGroup,
  goOffline,
  launchLinkedDevice,
  launchSyncedDevice,
} from "@/test/syncDevices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openCloudSync(options?: TestStoreOptions) {
  const device = await renderApp(options);
  await pressControl("Me", "tab");
  await pressControl(/^Cloud sync/);
  return device;
}

async function openCloudSyncTurnedOn() {
  const device = await openCloudSync();
  await act(() => device.store.dispatch(turnSyncOn()));
  await screen.findByText("This phone");
  return device;
}

async function submitCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText("Link code"), code);
  await pressControl("Link this device");
}

async function launchHost() {
  const host = await launchSyncedDevice({ cat: createCat({ name: "Tofu" }) });
  const { code } = await host.store.dispatch(createLinkCode());
  return { host, code, services: { api: createFakeApi(host.services.api.server) } };
}

describe("Cloud sync", () => {
  it("states what is copied before the switch on Me sends anything", async () => {
    const { services } = await renderApp();
    await pressControl("Me", "tab");

    await pressControl("Cloud sync", "switch");

    expect(await screen.findByText("Copied to Purrtide's server")).toBeOnTheScreen();
    expect(services.api.requests).toEqual([]);
  });

  it("says that sync is unavailable in a build without a server", async () => {
    await openCloudSync({ services: { api: { ...createFakeApi(), isConfigured: false } } });

    expect(
      await screen.findByRole("heading", { name: "Not available in this version" }),
    ).toBeOnTheScreen();
  });

  it("stays off and says why if it is turned on offline", async () => {
    goOffline(await openCloudSync());

    await pressControl(/^Sync is off/, "switch");

    expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: /^Sync is off/ })).not.toBeChecked();
  });

  it("shows Sync paused on Me while a change cannot be sent", async () => {
    const phone = await openCloudSyncTurnedOn();
    await pressControl("Back");
    goOffline(phone);

    act(() => phone.store.dispatch(updateCat({ name: "Tofu" })));

    expect(
      await screen.findByRole("button", { name: "Cloud sync, Sync paused" }),
    ).toBeOnTheScreen();
  });

  it("counts a link code down to its expiry", async () => {
    const { services } = await openCloudSyncTurnedOn();
    await pressControl("Link another device");
    expect(screen.getByText("Works once, for another 10:00")).toBeOnTheScreen();

    act(() => services.clock.advance(10 * MINUTE_MS));

    expect(await screen.findByRole("button", { name: "Get a new code" })).toBeOnTheScreen();
  });

  it("replaces a used code with the new device", async () => {
    const { services } = await openCloudSyncTurnedOn();
    await pressControl("Link another device");
    expect(screen.getByText("K7QM-4TXA")).toBeOnTheScreen();

    services.api.server.endpoints.redeemLinkCode({ code: "K7QM4TXA", kind: "tablet" });

    expect(await screen.findByText("Tablet")).toBeOnTheScreen();
    expect(screen.queryByText("K7QM-4TXA")).toBeNull();
  });

  it("unlinks another device after a confirmation", async () => {
    const phone = await openCloudSyncTurnedOn();
    const otherPhone = await act(() => launchLinkedDevice(phone));

    await pressControl(/^Unlink phone, Linked/);
    await pressControl("Unlink phone");

    expect(otherPhone.store.getState().sync.revocation).toBe("deviceUnlinked");
    expect(screen.queryByText("Phone")).toBeNull();
  });

  it("says that another device unlinked this one", async () => {
    const phone = await openCloudSyncTurnedOn();
    const otherPhone = await act(() => launchLinkedDevice(phone));
    const { deviceId } = phone.store.getState().sync.membership!;

    await act(() => otherPhone.store.dispatch(unlinkOtherDevice(deviceId)));

    expect(await screen.findByText("Unlinked from another device")).toBeOnTheScreen();
  });

  it("deletes the cloud copy after a confirmation", async () => {
    const group = getServerGroup(await openCloudSyncTurnedOn());

    await pressControl("Delete the cloud copy");
    await pressControl("Delete");

    expect(group.getRecords().cat).toBeNull();
    expect(screen.getByText("The cloud copy is deleted")).toBeOnTheScreen();
  });

  it("keeps the confirmation open with the error if the deletion fails", async () => {
    goOffline(await openCloudSyncTurnedOn());

    await pressControl("Delete the cloud copy");
    await pressControl("Delete");

    expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  });
});

describe("entering a code", () => {
  it.each([
    [new ApiError("linkCodeWrong"), "That code isn't right. Check it and try again."],
    [new ApiError("linkCodeExpired"), "That code has expired. Get a new one on your other device."],
    [
      new ApiError("linkCodeUsed"),
      "That code was already used. Get a new one on your other device.",
    ],
    [new ApiError("tooManyAttempts", 90), "Too many attempts. Try again in 2 minutes."],
    [new ApiError("unreachable"), "Can't reach the sync server right now. Please try again."],
  ])("explains %s and keeps the input", async (error, expected) => {
    const { services } = await renderApp({ state: {} });
    services.api.setInterceptor(() => Promise.reject(error));
    await pressControl("I already have a cat");

    await submitCode("k7qm-4txa");

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText("Link code")).toHaveDisplayValue("k7qm-4txa");
  });

  it("returns to onboarding with the group's cat", async () => {
    const { code, services } = await launchHost();
    const { store } = await renderApp({ state: {}, services });
    await pressControl("I already have a cat");

    await submitCode(code);

    expect(store.getState().cat?.name).toBe("Tofu");
    expect(screen.queryByLabelText("Link code")).toBeNull();
  });

  it("replaces a named cat after a confirmation", async () => {
    const { code, services } = await launchHost();
    await openCloudSync({ services });
    await pressControl(/^Enter a code/);
    await submitCode(code);

    await pressControl("Link devices");

    expect(await screen.findByText(/^Copies Tofu and/)).toBeOnTheScreen();
  });

  it("keeps a named cat and leaves the group if the confirmation is cancelled", async () => {
    const { host, code, services } = await launchHost();
    const { store } = await openCloudSync({ services });
    await pressControl(/^Enter a code/);
    await submitCode(code);

    await pressControl("Cancel");

    expect(store.getState().cat?.name).toBe("Miso");
    expect(await host.store.dispatch(loadDevices())).toHaveLength(1);
  });
});
