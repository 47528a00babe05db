import { dataErased } from "@/src/store/actions";
import { answerFeeling, leaveSession } from "@/src/store/session/finishSession";
import { startSession } from "@/src/store/session/startSession";
import { createTestStore, flushPromises, type TestServices } from "@/test/createTestStore";
import { createStoreInSession, getSavedSessions, THREE_BREATHS } from "@/test/session";

async function relaunch({ storage, clock }: TestServices) {
  await flushPromises();
  return createTestStore({ services: { storage, clock } });
}

function getHeldResources({ audio, keepAwake }: TestServices) {
  return {
    playerCount: audio.getOpenPlayers().length,
    lockScreenMetadata: audio.getTrackPlayer()?.lockScreenMetadata ?? null,
    isKeptAwake: keepAwake.isActive(),
  };
}

const NO_RESOURCES = { playerCount: 0, lockScreenMetadata: null, isKeptAwake: false };

describe("completing a session", () => {
  it("saves one session of 30 seconds when the device is locked from 5 s to 90 s", async () => {
    const { store, services, audio } = await createStoreInSession();
    audio.advancePlayback(5000);

    services.lifecycle.setForeground(false);
    audio.advancePlayback(85_000);
    services.lifecycle.setForeground(true);

    expect(getSavedSessions(store)).toMatchObject([{ completed: true, durationSec: 30 }]);
    expect(audio.getAudibleSources()).toEqual([]);
  });

  it("saves the session on return if no status event arrived while locked", async () => {
    const { store, services } = await createStoreInSession();

    services.lifecycle.setForeground(false);
    services.clock.advance(90_000, { areTimersFrozen: true });
    services.lifecycle.setForeground(true);

    expect(getSavedSessions(store)).toMatchObject([{ completed: true, durationSec: 30 }]);
  });

  it("writes the session to storage without a timer", async () => {
    const { services, audio } = await createStoreInSession();
    audio.advancePlayback(32_000);

    const { store } = await relaunch(services);

    expect(getSavedSessions(store)).toMatchObject([{ completed: true, durationSec: 30 }]);
  });

  it("saves one session and one feeling when each is reported twice", async () => {
    const { store, audio } = await createStoreInSession();

    audio.advancePlayback(32_000);
    audio.getTrackPlayer()?.emitStatus({ didJustFinish: true });
    store.dispatch(answerFeeling("softer"));
    store.dispatch(answerFeeling("tight"));

    expect(store.getState().history).toMatchObject([{ feeling: { value: "softer" } }]);
  });

  it("saves no feeling on Skip", async () => {
    const { store, audio } = await createStoreInSession();
    audio.advancePlayback(32_000);

    store.dispatch(leaveSession());

    expect(store.getState().history).toMatchObject([{ feeling: null }]);
  });

  it.each([
    [60, true],
    [61, false],
  ])("after %i minutes away, shows Feeling: %s", async (minutes, isFeelingShown) => {
    const { store, services } = await createStoreInSession();

    services.lifecycle.setForeground(false);
    services.clock.advance(32_000 + minutes * 60_000, { areTimersFrozen: true });
    services.lifecycle.setForeground(true);

    expect(store.getState().activeSession !== null).toBe(isFeelingShown);
  });
});

describe("ending a session early", () => {
  it("saves nothing before the first breath completes", async () => {
    const { store, audio } = await createStoreInSession();
    audio.advancePlayback(11_750);

    store.dispatch(leaveSession());

    expect(getSavedSessions(store)).toEqual([]);
  });

  it("saves an incomplete session after the first breath, without Feeling", async () => {
    const { store, audio } = await createStoreInSession();
    audio.advancePlayback(16_000);

    store.dispatch(leaveSession());

    expect(getSavedSessions(store)).toMatchObject([{ completed: false, durationSec: 14 }]);
    expect(store.getState().activeSession).toBeNull();
  });

  it("plays nothing when ended while the track is still loading", async () => {
    const { store, services } = await createTestStore();

    store.dispatch(startSession(THREE_BREATHS));
    store.dispatch(leaveSession());
    await flushPromises();

    expect(getHeldResources(services)).toEqual(NO_RESOURCES);
  });
});

describe("a launch after the process was killed", () => {
  it("saves the breaths that were completed", async () => {
    const { services, audio } = await createStoreInSession();
    audio.advancePlayback(25_000);

    const { store } = await relaunch(services);

    expect(getSavedSessions(store)).toMatchObject([{ completed: false, durationSec: 20 }]);
    expect(store.getState().activeSession).toBeNull();
  });

  it("drops a session that was in its first breath", async () => {
    const { store: firstStore, services, audio } = await createStoreInSession();
    audio.advancePlayback(5000);
    services.lifecycle.setForeground(false);

    const { store } = await relaunch(services);

    expect(firstStore.getState().activeSession).not.toBeNull();
    expect(store.getState()).toMatchObject({ activeSession: null, history: [] });
  });

  it("still takes the feeling of a completed session", async () => {
    const { services, audio } = await createStoreInSession();
    audio.advancePlayback(40_000);
    const { store } = await relaunch(services);

    store.dispatch(answerFeeling("same"));

    expect(store.getState().history).toMatchObject([{ feeling: { value: "same" } }]);
  });
});

describe("resources", () => {
  it("takes no audio focus at launch or to prepare a track", async () => {
    const { services } = await createTestStore();
    const durations = { inhale: 4, hold: 0, exhale: 6, hold2: 0 };

    await services.audio.prepareTrack({
      durations,
      breathCount: 3,
      purrAfterBreath: false,
      purrFadeOutSeconds: 0,
    });

    expect(services.audio.getOpenPlayers()).toEqual([]);
  });

  it("holds audio focus and keeps the screen awake during a session", async () => {
    const { services, audio } = await createStoreInSession();

    expect([audio.hasFocus(), services.keepAwake.isActive()]).toEqual([true, true]);
  });

  it("releases everything on completion", async () => {
    const { services, audio } = await createStoreInSession();

    audio.advancePlayback(34_000);

    expect(getHeldResources(services)).toEqual(NO_RESOURCES);
  });

  it("releases everything on End", async () => {
    const { store, services, audio } = await createStoreInSession();
    audio.advancePlayback(5000);

    store.dispatch(leaveSession());

    expect(getHeldResources(services)).toEqual(NO_RESOURCES);
  });

  it("releases everything when the data is erased", async () => {
    const { store, services } = await createStoreInSession();

    store.dispatch(dataErased());

    expect(getHeldResources(services)).toEqual(NO_RESOURCES);
  });
});
