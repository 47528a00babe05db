import { getMinuteOfDay } from "@/src/lib/calls/callWindow";
import { leaveSession } from "@/src/store/session/finishSession";
import { fireNextCall, getTodayEntries, relaunch, setTime } from "@/test/calls";
import { createTestStore, flushPromises } from "@/test/createTestStore";
import { createFakeLifecycle } from "@/test/fakes/fakeLifecycle";
import { setTimeZone } from "@/test/timeZone";

it("moves each pending call into the hours of a new zone", async () => {
  const app = await createTestStore();
  setTimeZone("America/New_York");

  const { services } = await relaunch(app, "2027-01-11T08:00-05:00");

  const minutes = services.push.getScheduled().map(({ time }) => getMinuteOfDay(time));
  expect(minutes).toHaveLength(62);
  expect(minutes.filter((minute) => minute < 9 * 60 || minute >= 18 * 60)).toEqual([]);
});

it("schedules a pending snooze again in a new zone, because iOS keeps its wall-clock time", async () => {
  const app = await createTestStore();
  await app.services.push.snooze(await fireNextCall(app));
  const snooze = app.services.push.getScheduled()[0]!;
  const schedule = jest.spyOn(app.services.push, "schedule");
  jest.spyOn(app.services.clock, "getTimeZone").mockReturnValue("Europe/London");

  await setTime(app, "2027-01-11T10:00");

  expect(schedule.mock.calls[0]?.[0]).toMatchObject({ id: snooze.id, time: snooze.time });
});

it("lists a call that iOS fired early after eastward travel at its real time", async () => {
  const app = await createTestStore();
  const { id } = app.services.push.getScheduled()[0]!;
  setTimeZone("Asia/Dubai");
  const lifecycle = createFakeLifecycle(false);
  const laterApp = await relaunch(app, "2027-01-11T09:59+04:00", { lifecycle });

  await laterApp.services.push.snooze(id);

  expect(getTodayEntries(laterApp).slice(0, 3)).toEqual([
    "09:59 snoozed",
    "10:09 scheduled",
    "12:28 scheduled",
  ]);
});

describe("a runtime whose time zone is stale", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function returnAfterTravel() {
    const app = await createTestStore();
    const id = await fireNextCall(app);
    jest.spyOn(app.services.clock, "isTimeZoneStale").mockReturnValue(true);
    const reloadTimeZone = jest.spyOn(app.services.clock, "reloadTimeZone");
    app.services.lifecycle.setForeground(true);
    await flushPromises();
    return { ...app, id, reloadTimeZone };
  }

  it("reloads after it returns to the foreground", async () => {
    const { reloadTimeZone } = await returnAfterTravel();

    await jest.advanceTimersByTimeAsync(2000);

    expect(reloadTimeZone).toHaveBeenCalledTimes(1);
  });

  it("does not reload during the session of a tap that arrives a second late", async () => {
    const { services, id, reloadTimeZone } = await returnAfterTravel();
    await jest.advanceTimersByTimeAsync(1000);

    await services.push.tap(id);
    await jest.advanceTimersByTimeAsync(5000);

    expect(reloadTimeZone).not.toHaveBeenCalled();
  });

  it("reloads once that session is left", async () => {
    const { store, services, id, reloadTimeZone } = await returnAfterTravel();
    await services.push.tap(id);
    await jest.advanceTimersByTimeAsync(5000);

    store.dispatch(leaveSession());
    await jest.advanceTimersByTimeAsync(2000);

    expect(reloadTimeZone).toHaveBeenCalledTimes(1);
  });

  it("does not reload while state cannot be stored", async () => {
    const { services, id, reloadTimeZone } = await returnAfterTravel();
    jest.spyOn(services.storage, "writeEntries").mockRejectedValue(new Error("Storage is full"));

    await services.push.snooze(id);
    await jest.advanceTimersByTimeAsync(2000);

    expect(reloadTimeZone).not.toHaveBeenCalled();
  });
});
