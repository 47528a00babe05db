import { statisticsEventOccurred } from "@/src/store/actions";
import { updateCat } from "@/src/store/cat/thunks";
import { DEFAULT_PREFERENCES } from "@/src/lib/records/preferences";
import { callSettingsChanged } from "@/src/store/slices/callSettingsSlice";
import { feelingSaved, sessionSaved } from "@/src/store/slices/historySlice";
import { flushPromises, type TestApp } from "@/test/createTestStore";
import { createFeeling, createSession } from "@/test/fixtures";
import { goOffline, goOnline, launchDevice, launchSyncedDevice } from "@/test/syncDevices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Changes call settings, answers a call, renames the cat, and leaves and returns to the app. */
async function simulateUsage(device: TestApp) {
  const { store, services } = device;
  store.dispatch(callSettingsChanged({ perDay: 7, sound: "shortMeow" }));
  await flushPromises();
  const callId = store.getState().calls.items[0].id;
  const session = createSession({ source: "call", callId, savedToHealth: true });
  store.dispatch(sessionSaved(session));
  store.dispatch(feelingSaved(createFeeling(session)));
  store.dispatch(statisticsEventOccurred("callAnswered"));
  store.dispatch(updateCat({ name: "Tofu" }));
  goOffline(device);
  await goOnline(device);
  services.lifecycle.setForeground(false);
  services.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(600_000);
  return session;
}

it("sends no call, call setting, health flag or install id", async () => {
  const phone = await launchSyncedDevice();

  const session = await simulateUsage(phone);

  const { calls, install } = phone.store.getState();
  const sentText = JSON.stringify(phone.services.api.requests);
  expect(sentText).toContain(session.id);
  expect(sentText).not.toMatch(/callId|scheduledAt|perDay|weekdays|shortMeow|savedToHealth/);
  expect([install!, ...calls.items].filter(({ id }) => sentText.includes(id))).toEqual([]);
});

it("sends no request with sync and statistics off", async () => {
  const phone = await launchDevice({ preferences: { ...DEFAULT_PREFERENCES, analytics: false } });

  await simulateUsage(phone);

  expect(phone.services.api.requests).toEqual([]);
});
