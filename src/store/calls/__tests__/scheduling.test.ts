import { createFakePush } from "@/dev/fakePush";
import { dataErased } from "@/src/store/actions";
import { requestCallPermission } from "@/src/store/calls/permission";
import { reconcileSchedule } from "@/src/store/calls/reconcileSchedule";
import { selectUpcomingCallTimes } from "@/src/store/calls/selectors";
import { pauseCallsForToday } from "@/src/store/calls/thunks";
import { completeOnboarding, updateCat } from "@/src/store/cat/thunks";
import { callSettingsChanged } from "@/src/store/slices/callSettingsSlice";
import { callsResumed } from "@/src/store/slices/callsSlice";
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
import { createFakeClock } from "@/test/fakes/fakeClock";
import { createCallAt, createCallState } from "@/test/storedCalls";

describe("planning ahead", () => {
  it.each([64, 50])(
    "has 4 calls on each of 10 weekdays after onboarding, with a limit of %i",
    async (pendingLimit) => {
      const clock = createFakeClock();
      const push = createFakePush(clock, { pendingLimit });
      const { store } = await createTestStore({ state: {}, services: { clock, push } });

      store.dispatch(completeOnboarding("Miso", {}));
      await flushPromises();

      const counts = [11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22].map(
        (date) => getTimesOn(push.getScheduled(), `2027-01-${date}`).length,
      );
      expect(counts).toEqual([4, 4, 4, 4, 4, 0, 0, 4, 4, 4, 4, 4]);
    },
  );

  it("schedules nothing before onboarding", async () => {
    const { services } = await createTestStore({ state: {} });

    expect(services.push.getScheduled()).toEqual([]);
  });

  it("names the cat and purrs by default", async () => {
    const { services } = await createTestStore();

    expect(services.push.getScheduled()[0]).toMatchObject({ title: "Miso", sound: "sleepyPurr" });
  });

  it("ends with a notification that asks to open the app", async () => {
    const { services } = await createTestStore();

    expect(services.push.getScheduled().at(-1)).toMatchObject({
      isCall: false,
      body: "I'll nap until you open Purrtide. Then I'll call again.",
    });
  });

  it("keeps Friday's local times on the Monday after the clocks change", async () => {
    const { store } = await launchAt("2027-03-26T08:00");

    const baseTimes = store.getState().calls.items.map(({ baseTime }) => ({ time: baseTime! }));

    expect(getTimesOn(baseTimes, "2027-03-26")).toEqual(["10:07", "12:22", "14:37", "16:52"]);
    expect(getTimesOn(baseTimes, "2027-03-29")).toEqual(["10:07", "12:22", "14:37", "16:52"]);
  });

  it("refills the plan in the background task", async () => {
    const { services } = await createTestStore();
    services.clock.setTime("2027-01-25T08:00", { areTimersFrozen: true });

    await services.backgroundTask.run();

    expect(getTimesOn(services.push.getScheduled(), "2027-02-12")).toHaveLength(4);
  });

  it("prunes calls older than 30 days", async () => {
    const calls = [createCallAt("2026-12-12T07:00+01:00"), createCallAt("2026-12-12T09:00+01:00")];

    const { store } = await createTestStore({ state: createCallState({}, calls) });

    expect(store.getState().calls.items[0]?.id).toBe(calls[1]?.id);
  });
});

describe("reconciling", () => {
  it("schedules each call once when three runs start together", async () => {
    const { store, services } = await createTestStore();

    store.dispatch(callSettingsChanged({ startMinute: 14 * 60 }));
    await Promise.all([1, 2, 3].map(() => store.dispatch(reconcileSchedule())));

    const times = getTimesOn(services.push.getScheduled(), "2027-01-11");
    expect(times).toEqual(["14:21", "15:36", "16:26", "17:26"]);
  });

  it("sends no request when nothing differs from the plan", async () => {
    const { store, services } = await createTestStore();
    const schedule = jest.spyOn(services.push, "schedule");
    const unschedule = jest.spyOn(services.push, "unschedule");

    await store.dispatch(reconcileSchedule());

    expect(schedule).not.toHaveBeenCalled();
    expect(unschedule).not.toHaveBeenCalled();
  });

  it("restores the same calls at launch after the system's list was emptied", async () => {
    const app = await createTestStore();
    const notifications = app.services.push.getScheduled();
    await app.services.push.cancelAll();

    const { services } = await relaunch(app, "2027-01-11T08:30");

    expect(services.push.getScheduled()).toEqual(notifications);
  });

  it("leaves a due call pending, because an inexact alarm can be late", async () => {
    const app = await createTestStore();

    const { services } = await relaunch(app, "2027-01-11T10:20");

    expect(formatTime(services.push.getScheduled()[0]!.time)).toBe("09:58");
  });

  it("schedules the other calls and reports the failure when one is rejected", async () => {
    const { store, services } = await createTestStore();
    await services.push.cancelAll();
    jest.spyOn(services.push, "schedule").mockRejectedValueOnce(new Error("rejected"));

    await store.dispatch(reconcileSchedule());

    expect(services.push.getScheduled()).toHaveLength(61);
    expect(store.getState().delivery.hasFailed).toBe(true);
  });

  it("calls again after a clock that was days ahead is corrected", async () => {
    const app = await createTestStore();
    await setTime(app, "2027-01-14T08:00");

    await setTime(app, "2027-01-11T08:05");

    expect(getTimesOn(app.services.push.getScheduled(), "2027-01-11")).toHaveLength(4);
  });

  it("renames the cat in each pending notification", async () => {
    const { store, services } = await createTestStore();

    store.dispatch(updateCat({ name: "Tofu" }));
    await flushPromises();

    expect(new Set(services.push.getScheduled().map(({ title }) => title))).toEqual(
      new Set(["Tofu"]),
    );
  });

  it("removes pending and displayed notifications when data is erased", async () => {
    const app = await createTestStore();
    await fireNextCall(app);

    app.store.dispatch(dataErased());
    await flushPromises();

    expect(app.services.push.getScheduled()).toEqual([]);
    expect(app.services.push.getDisplayed()).toEqual([]);
  });
});

describe("today's list", () => {
  it("shows slots that passed before set-up as earlier, never as missed", async () => {
    const app = await launchAt("2027-01-11T15:00");

    await setTime(app, "2027-01-11T16:00");

    expect(getTodayEntries(app)).toEqual([
      "09:58 earlier",
      "12:28 earlier",
      "14:33 earlier",
      "16:48 scheduled",
    ]);
  });

  it("keeps past calls when the settings change", async () => {
    const app = await createTestStore();
    await setTime(app, "2027-01-11T11:00");

    app.store.dispatch(callSettingsChanged({ perDay: 3 }));

    expect(getTodayEntries(app)).toEqual(["09:58 missed", "13:36 scheduled", "16:26 scheduled"]);
  });

  it("does not repeat the day's first call when the hours are extended after it", async () => {
    const app = await createTestStore();
    await fireNextCall(app);

    app.store.dispatch(callSettingsChanged({ endMinute: 22 * 60 }));

    expect(getTodayEntries(app)).toEqual([
      "09:58 delivered",
      "13:58 scheduled",
      "17:03 scheduled",
      "20:18 scheduled",
    ]);
  });

  it("delays a slot that is under 20 minutes after a past call", async () => {
    const baseTime = Date.parse("2027-01-11T10:07+01:00");
    const calls = [createCallAt("2027-01-11T10:37+01:00", { baseTime })];

    const app = await launchAt("2027-01-11T10:38", createCallState({ perDay: 12 }, calls));

    expect(getTodayEntries(app).slice(1, 3)).toEqual(["10:37 delivered", "10:57 scheduled"]);
  });

  it("does not delay a slot beyond the end of the hours", async () => {
    const baseTime = Date.parse("2027-01-11T09:10+01:00");
    const calls = [createCallAt("2027-01-11T09:20+01:00", { baseTime })];
    const state = createCallState({ perDay: 2, endMinute: 9 * 60 + 40 }, calls);

    const app = await launchAt("2027-01-11T09:21", state);

    expect(getTodayEntries(app)).toEqual(["09:20 delivered"]);
  });

  it("rolls over at midnight in an open app", async () => {
    const app = await createTestStore();
    await setTime(app, "2027-01-11T23:59");

    await setTime(app, "2027-01-12T00:00");

    expect(getTodayEntries(app)[0]).toBe("10:13 scheduled");
  });
});

describe("a window from 22:00 to 02:00 on Fridays", () => {
  const state = createCallState({ startMinute: 22 * 60, endMinute: 2 * 60, weekdays: [5] });

  it("has no call early on Friday", async () => {
    const { services } = await launchAt("2027-01-14T23:00", state);

    expect(getTimesOn(services.push.getScheduled(), "2027-01-15")).toEqual(["22:30", "23:33"]);
  });

  it("keeps its calls after a reschedule on Saturday at 00:00", async () => {
    const app = await launchAt("2027-01-15T08:00", state);
    const calls = app.services.push.getScheduled().slice(2, 4);

    await setTime(app, "2027-01-16T00:00");
    await app.store.dispatch(reconcileSchedule());

    expect(app.services.push.getScheduled().slice(0, 2)).toEqual(calls);
    expect(getTodayEntries(app)).toEqual([
      "22:30 missed",
      "23:33 delivered",
      "00:28 scheduled",
      "01:27 scheduled",
    ]);
  });
});

describe("Pause for today", () => {
  async function pauseAtEleven() {
    const app = await createTestStore();
    await setTime(app, "2027-01-11T11:00");
    app.store.dispatch(pauseCallsForToday());
    await flushPromises();
    return app;
  }

  it("removes today's calls and keeps Tuesday's", async () => {
    const notifications = (await pauseAtEleven()).services.push.getScheduled();

    expect(getTimesOn(notifications, "2027-01-11")).toEqual([]);
    expect(getTimesOn(notifications, "2027-01-12")).toHaveLength(4);
  });

  it("counts no paused call as missed", async () => {
    const app = await relaunch(await pauseAtEleven(), "2027-01-11T16:00");

    expect(getTodayEntries(app)).toEqual([
      "09:58 missed",
      "12:28 earlier",
      "14:33 earlier",
      "16:48 paused",
    ]);
  });

  it("restores the remaining calls on resume", async () => {
    const { store, services } = await pauseAtEleven();

    store.dispatch(callsResumed());
    await flushPromises();

    const times = getTimesOn(services.push.getScheduled(), "2027-01-11");
    expect(times).toEqual(["12:28", "14:33", "16:48"]);
  });

  it("removes a pending snooze", async () => {
    const app = await createTestStore();
    await app.services.push.snooze(await fireNextCall(app));

    app.store.dispatch(pauseCallsForToday());
    await flushPromises();

    expect(getTimesOn(app.services.push.getScheduled(), "2027-01-11")).toEqual([]);
  });
});

describe("permission", () => {
  async function launchWithPermission(permission: "denied" | "undetermined") {
    const clock = createFakeClock();
    const push = createFakePush(clock);
    push.setPermission(permission);
    return createTestStore({ services: { clock, push } });
  }

  it("plans no calls while it is denied", async () => {
    const { store } = await launchWithPermission("denied");

    expect(selectUpcomingCallTimes(store.getState())).toEqual([]);
  });

  it("schedules calls on return from the system settings", async () => {
    const { services } = await launchWithPermission("denied");

    services.push.setPermission("granted");
    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(services.push.getScheduled()).toHaveLength(62);
  });

  it("schedules calls when the request is granted", async () => {
    const { store, services } = await launchWithPermission("undetermined");

    await store.dispatch(requestCallPermission());
    await flushPromises();

    expect(services.push.getScheduled()).toHaveLength(62);
  });
});
