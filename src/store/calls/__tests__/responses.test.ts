import { selectCall } from "@/src/store/calls/selectors";
import { sendTestCall } from "@/src/store/calls/thunks";
import { toggleSessionPause } from "@/src/store/session/controls";
import { leaveSession } from "@/src/store/session/finishSession";
import { startPatternTrial, startSession } from "@/src/store/session/startSession";
import { callSettingsChanged } from "@/src/store/slices/callSettingsSlice";
import {
  fireNextCall,
  formatTime,
  getTimesOn,
  getTodayEntries,
  launchAt,
  relaunch,
  setTime,
} from "@/test/calls";
import { createTestStore, flushPromises } from "@/test/createTestStore";
import { createFakeLifecycle } from "@/test/fakes/fakeLifecycle";
import { createCallState } from "@/test/storedCalls";

/** Delivers the first call, at 09:58, and moves the clock to `time`. */
async function deliverFirstCall(time = "10:00") {
  const app = await createTestStore();
  const id = await fireNextCall(app);
  await setTime(app, `2027-01-11T${time}`);
  return { ...app, id };
}

describe("a tap", () => {
  it("answers the call and starts three breaths", async () => {
    const app = await deliverFirstCall();

    await app.services.push.tap(app.id);

    expect(getTodayEntries(app)[0]).toBe("09:58 answered");
    expect(app.store.getState().activeSession).toMatchObject({ source: "call", callId: app.id });
  });

  it("starts one session when it is reported twice", async () => {
    const { store, services, id } = await deliverFirstCall();
    await services.push.tap(id);
    store.dispatch(leaveSession());

    await services.push.tap(id);

    expect(store.getState().activeSession).toBeNull();
  });

  it("starts a session for a missed call, which stays missed", async () => {
    const app = await deliverFirstCall("11:30");

    await app.services.push.tap(app.id);

    expect(getTodayEntries(app)[0]).toBe("09:58 missed");
    expect(app.store.getState().activeSession).not.toBeNull();
  });

  it("starts no session when a later launch reports it again", async () => {
    const app = await deliverFirstCall("11:30");
    await app.services.push.tap(app.id);
    const { store, services } = await relaunch(app, "2027-01-11T11:40");

    await services.push.tap(app.id);

    expect(store.getState().activeSession).toBeNull();
  });

  it("replaces a session that was left paused", async () => {
    const app = await createTestStore();
    app.store.dispatch(startSession({ kind: "windDown", source: "home" }));
    await flushPromises();
    app.store.dispatch(toggleSessionPause());

    await app.services.push.tap(await fireNextCall(app));

    expect(app.store.getState().activeSession).toMatchObject({ source: "call", isPaused: false });
  });

  it("starts a session from a test call", async () => {
    const { store, services } = await createTestStore();
    await store.dispatch(sendTestCall());

    await services.push.tap(services.push.getDisplayed()[0]!.id);

    expect(store.getState().activeSession).toMatchObject({ source: "call", callId: null });
  });
});

it("answers a delivered call when a session is started from Home", async () => {
  const app = await deliverFirstCall();

  app.store.dispatch(startSession({ kind: "threeBreaths", source: "home" }));
  await flushPromises();

  expect(getTodayEntries(app)[0]).toBe("09:58 answered");
  expect(app.services.push.getDisplayed()).toEqual([]);
});

it("leaves a delivered call unanswered when a pattern is tried", async () => {
  const app = await deliverFirstCall();

  app.store.dispatch(startPatternTrial({ inhale: 4, hold: 0, exhale: 6, hold2: 0 }));
  await flushPromises();

  expect(getTodayEntries(app)[0]).toBe("09:58 delivered");
});

describe("a snooze", () => {
  it("replaces the last planned call when both reserved notifications are used", async () => {
    const { store, services } = await createTestStore();
    for (let count = 0; count < 3; count++) await store.dispatch(sendTestCall());

    for (const { id } of services.push.getDisplayed()) await services.push.snooze(id);

    expect(services.push.getScheduled()).toHaveLength(64);
    expect(store.getState().delivery.hasFailed).toBe(false);
  });

  it("adds one call 10 minutes later, also when it is reported twice", async () => {
    const app = await deliverFirstCall();

    await Promise.all([app.services.push.snooze(app.id), app.services.push.snooze(app.id)]);

    expect(getTodayEntries(app).slice(0, 3)).toEqual([
      "09:58 snoozed",
      "10:10 scheduled",
      "12:28 scheduled",
    ]);
  });

  it("is scheduled and stored before the handler of a killed app returns", async () => {
    const app = await deliverFirstCall();
    const lifecycle = createFakeLifecycle(false);
    const { services } = await relaunch(app, "2027-01-11T10:00", { lifecycle });

    await services.push.snooze(app.id);

    expect(formatTime(services.push.getScheduled()[0]!.time)).toBe("10:10");
    expect(services.storage.values.get("calls")).toContain(`"snoozeOf":"${app.id}"`);
  });

  it("fires within the pending limit at 12 calls on all 7 days", async () => {
    const state = createCallState({ perDay: 12, weekdays: [0, 1, 2, 3, 4, 5, 6] });
    const app = await createTestStore({ state });
    const id = await fireNextCall(app);

    await app.services.push.snooze(id);
    const notifications = app.services.push.getScheduled();
    const snoozeId = await fireNextCall(app);

    expect(notifications).toHaveLength(63);
    expect(getTimesOn(notifications, "2027-01-11")).toHaveLength(12);
    expect(selectCall(app.store.getState(), snoozeId)).toMatchObject({
      snoozeOf: id,
      state: "delivered",
    });
  });

  it("is missed without a notification if the device was off", async () => {
    const app = await deliverFirstCall();
    await app.services.push.snooze(app.id);

    const laterApp = await relaunch(await relaunch(app, "2027-01-11T19:00"), "2027-01-11T19:00");
    await laterApp.services.push.deliverDue();

    expect(laterApp.services.push.getDisplayed()).toEqual([]);
    expect(getTodayEntries(laterApp)[1]).toBe("10:10 missed");
    expect(laterApp.store.getState().delivery.hasFailed).toBe(false);
  });

  it("takes a sound that is chosen while it is pending, and survives a restart", async () => {
    const app = await deliverFirstCall();
    await app.services.push.snooze(app.id);
    await setTime(app, "2027-01-11T10:02");
    app.store.dispatch(callSettingsChanged({ sound: "meow" }));
    await flushPromises();

    const { store, services } = await relaunch(app, "2027-01-11T10:04");

    const [snooze, ...laterCalls] = services.push.getScheduled();
    expect([formatTime(snooze!.time), snooze!.sound]).toEqual(["10:10", "meow"]);
    expect(selectCall(store.getState(), snooze!.id)?.snoozeOf).toBe(app.id);
    expect(getTimesOn(laterCalls, "2027-01-11")).toEqual(["12:28", "14:33", "16:48"]);
  });
});

describe("a delivery", () => {
  it("refills the plan", async () => {
    const { services } = await deliverFirstCall();

    expect(services.push.getScheduled()).toHaveLength(62);
  });

  it("becomes missed after 60 minutes", async () => {
    const app = await deliverFirstCall("10:58");

    expect(getTodayEntries(app)[0]).toBe("09:58 missed");
  });

  it("is removed if it is stale, as after a reboot", async () => {
    const lifecycle = createFakeLifecycle(false);
    const { services } = await relaunch(await createTestStore(), "2027-01-11T15:00", { lifecycle });

    await services.push.deliverDue();

    expect(services.push.getDisplayed().map(({ time }) => formatTime(time))).toEqual(["14:33"]);
  });
});

describe("Focus", () => {
  it("holds a call that is delivered during Do Not Disturb", async () => {
    const app = await createTestStore();
    app.services.focus.setDoNotDisturb(true);

    await fireNextCall(app);

    expect(getTodayEntries(app)[0]).toBe("09:58 held");
  });

  it("holds only the calls inside a Focus interval on the next foreground", async () => {
    const app = await deliverFirstCall("14:00");
    const [start, end] = ["12:00", "13:00"].map((time) => new Date(`2027-01-11T${time}`).getTime());
    app.services.focus.setFocusIntervals([{ start: start!, end: end! }]);

    app.services.lifecycle.setForeground(true);
    await flushPromises();

    expect(getTodayEntries(app).slice(0, 2)).toEqual(["09:58 missed", "12:28 held"]);
  });
});

describe("a running session", () => {
  async function startWindDown() {
    const app = await launchAt("2027-01-11T09:55");
    app.store.dispatch(startSession({ kind: "windDown", source: "home" }));
    await flushPromises();
    return app;
  }

  it("silences the call that is due before it ends, and no other", async () => {
    const { services } = await startWindDown();

    const sounds = services.push.getScheduled().map(({ sound }) => sound);

    expect(sounds.slice(0, 2)).toEqual(["silent", "sleepyPurr"]);
  });

  it("restores the sound when it is ended early", async () => {
    const { store, services } = await startWindDown();

    store.dispatch(leaveSession());
    await flushPromises();

    expect(services.push.getScheduled()[0]?.sound).toBe("sleepyPurr");
  });
});
