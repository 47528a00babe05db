import { dataErased } from "@/src/store/actions";
import { toggleSessionPause } from "@/src/store/session/controls";
import { leaveSession } from "@/src/store/session/finishSession";
import { startSession } from "@/src/store/session/startSession";
import { createTestStore } from "@/test/createTestStore";
import { TEST_START_TIME } from "@/test/fixtures";
import { createStoreInSession, WIND_DOWN } from "@/test/session";

describe("Wind down's Live Activity", () => {
  it("counts down five minutes from the end of the lead-in", async () => {
    const { services } = await createStoreInSession(WIND_DOWN);

    expect(services.liveActivity.getCountdown()).toEqual({
      catName: "Miso",
      breed: "ginger",
      startsAt: TEST_START_TIME + 2000,
      endsAt: TEST_START_TIME + 302_000,
      pausedAt: null,
    });
  });

  it("is not shown for three breaths", async () => {
    const { store, services } = await createTestStore();

    store.dispatch(startSession({ kind: "threeBreaths", source: "home" }));

    expect(services.liveActivity.getCountdown()).toBeNull();
  });

  it("gets no update while the breaths run", async () => {
    const { services } = await createStoreInSession(WIND_DOWN);
    const show = jest.spyOn(services.liveActivity, "show");

    services.audio.advancePlayback(120_000);

    expect(show).not.toHaveBeenCalled();
  });

  it("freezes at the position of a pause", async () => {
    const { services } = await createStoreInSession(WIND_DOWN);
    services.audio.advancePlayback(65_000);

    services.audio.pressLockScreenButton("pause");

    expect(services.liveActivity.getCountdown()?.pausedAt).toBe(TEST_START_TIME + 65_000);
  });

  it("ends later by the length of a pause", async () => {
    const { store, services } = await createStoreInSession(WIND_DOWN);
    services.audio.advancePlayback(65_000);
    store.dispatch(toggleSessionPause());
    services.audio.advancePlayback(40_000);

    store.dispatch(toggleSessionPause());
    services.audio.advancePlayback(1000);

    expect(services.liveActivity.getCountdown()).toMatchObject({
      endsAt: TEST_START_TIME + 342_000,
      pausedAt: null,
    });
  });

  it("ends when Wind down completes on a locked phone", async () => {
    const { services } = await createStoreInSession(WIND_DOWN);
    services.lifecycle.setForeground(false);

    services.audio.advancePlayback(303_000);

    expect(services.liveActivity.getCountdown()).toBeNull();
  });

  it.each([
    ["the user leaves the session", leaveSession()],
    ["all data is erased", dataErased()],
  ])("ends when %s", async (_description, action) => {
    const { store, services } = await createStoreInSession(WIND_DOWN);

    store.dispatch(action);

    expect(services.liveActivity.getCountdown()).toBeNull();
  });

  it("ends on the launch after the process was killed", async () => {
    const { storage, liveActivity } = (await createStoreInSession(WIND_DOWN)).services;

    await createTestStore({ services: { storage, liveActivity } });

    expect(liveActivity.getCountdown()).toBeNull();
  });

  it("ends on the next foreground when the system refused to end it", async () => {
    const { services } = await createStoreInSession(WIND_DOWN);
    services.lifecycle.setForeground(false);
    jest.spyOn(services.liveActivity, "end").mockResolvedValueOnce();
    services.audio.advancePlayback(303_000);

    services.lifecycle.setForeground(true);

    expect(services.liveActivity.getCountdown()).toBeNull();
  });
});
