import { lightFormat } from "date-fns/lightFormat";

import { createFakePush } from "@/dev/fakePush";
import { selectToday } from "@/src/store/calls/selectors";
import type { StoredState } from "@/src/store/persistence/storedState";

import { createTestStore, flushPromises, type TestApp, type TestServices } from "./createTestStore";
import { createFakeClock } from "./fakes/fakeClock";

export function formatTime(time: number) {
  return lightFormat(time, "HH:mm");
}

/** Returns the local times of the notifications in `notifications` that are on `dateKey`. */
export function getTimesOn(notifications: { time: number }[], dateKey: string) {
  return notifications
    .filter(({ time }) => lightFormat(time, "yyyy-MM-dd") === dateKey)
    .map(({ time }) => formatTime(time));
}

/** Returns today's entries as "10:05 answered". */
export function getTodayEntries({ store }: TestApp) {
  return selectToday(store.getState()).entries.map(
    ({ time, status }) => `${formatTime(time)} ${status}`,
  );
}

export async function setTime({ services }: TestApp, time: string | number) {
  services.clock.setTime(time);
  await flushPromises();
}

/** Moves the clock to the next pending notification, and returns its id. */
export async function fireNextCall(app: TestApp) {
  const { id, time } = app.services.push.getScheduled()[0]!;
  await setTime(app, time);
  return id;
}

export function launchAt(time: string, state?: StoredState) {
  return createTestStore({ state, services: { clock: createFakeClock(new Date(time).getTime()) } });
}

/** Launches a new process at `time`. It shares only storage and notifications with `app`. */
export async function relaunch(app: TestApp, time: string, services: Partial<TestServices> = {}) {
  // The clock starts at 0, because `schedule` would refuse the triggers that are overdue at `time`.
  const clock = createFakeClock(0);
  const push = createFakePush(clock);
  for (const notification of app.services.push.getScheduled()) await push.schedule(notification);
  clock.setTime(time, { areTimersFrozen: true });
  return createTestStore({ services: { clock, push, storage: app.services.storage, ...services } });
}
