import { previewSound, toggleSessionPause } from "@/src/store/session/controls";
import { leaveSession } from "@/src/store/session/finishSession";
import { selectSessionEndTime } from "@/src/store/session/selectors";
import { startSession } from "@/src/store/session/startSession";
import { createTestStore, flushPromises } from "@/test/createTestStore";
import { FakePlayer, type PlayBehavior } from "@/test/fakes/fakePlayer";
import { createStoreInSession, getSavedSessions, THREE_BREATHS } from "@/test/session";

/** A phone call starts 12 seconds into the breaths and ends 60 seconds later. */
async function createStoreAfterPhoneCall() {
  const app = await createStoreInSession();
  app.audio.advancePlayback(14_000);
  app.audio.startPhoneCall();
  app.audio.advancePlayback(60_000);
  app.audio.endPhoneCall();
  await flushPromises();
  return app;
}

async function createStoreWithPlayBehavior(behavior: PlayBehavior) {
  const app = await createTestStore();
  app.services.audio.setPlayBehavior(behavior);
  app.store.dispatch(startSession(THREE_BREATHS));
  await flushPromises();
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("a phone call", () => {
  it("pauses the session in breath 2", async () => {
    const { store, audio } = await createStoreInSession();
    audio.advancePlayback(14_000);

    audio.startPhoneCall();

    expect(store.getState().activeSession).toMatchObject({ isPaused: true, position: 14 });
  });

  it("leaves the session paused and silent after it ends", async () => {
    const { store, audio } = await createStoreAfterPhoneCall();

    audio.advancePlayback(5000);

    expect(store.getState().activeSession?.isPaused).toBe(true);
    expect(audio.hasFocus()).toBe(false);
  });

  it("adds no time to the session", async () => {
    const { store, audio } = await createStoreAfterPhoneCall();

    store.dispatch(toggleSessionPause());
    audio.advancePlayback(18_000);

    expect(getSavedSessions(store)).toMatchObject([{ completed: true, durationSec: 30 }]);
  });

  it("can be followed by Play on the lock screen", async () => {
    const { store, audio } = await createStoreAfterPhoneCall();

    audio.pressLockScreenButton("play");

    expect(store.getState().activeSession?.isPaused).toBe(false);
    expect(audio.getAudibleSources()).toEqual(["track"]);
  });
});

describe("pausing", () => {
  it("follows Pause on the lock screen and gives up audio focus", async () => {
    const { store, audio } = await createStoreInSession();

    audio.pressLockScreenButton("pause");

    expect(store.getState().activeSession?.isPaused).toBe(true);
    expect(audio.hasFocus()).toBe(false);
  });

  it("has no expected end while paused", async () => {
    const { store } = await createStoreInSession();

    store.dispatch(toggleSessionPause());

    expect(selectSessionEndTime(store.getState())).toBeNull();
  });

  it("moves the expected end by the length of the pause", async () => {
    const { store, audio } = await createStoreInSession();
    audio.advancePlayback(5000);

    store.dispatch(toggleSessionPause());
    audio.advancePlayback(7000);
    store.dispatch(toggleSessionPause());

    expect(selectSessionEndTime(store.getState())).toBe(Date.parse("2027-01-11T08:00:39+01:00"));
  });

  it("holds a track that was paused while it was loading", async () => {
    const { store, services } = await createTestStore();

    store.dispatch(startSession(THREE_BREATHS));
    store.dispatch(toggleSessionPause());
    await flushPromises();

    expect(services.audio.hasFocus()).toBe(false);
  });
});

describe("the lock-screen controls", () => {
  it("do not delay the sound while their artwork loads", async () => {
    const { store, services } = await createTestStore();
    services.audio.backend.getArtworkUri = () => new Promise(() => {});

    store.dispatch(startSession(THREE_BREATHS));
    await flushPromises();

    expect(services.audio.getAudibleSources()).toEqual(["track"]);
  });

  it("do not appear if the session ends before their artwork has loaded", async () => {
    const { store, services } = await createTestStore();
    let resolveArtwork = (_uri: string) => {};
    services.audio.backend.getArtworkUri = () =>
      new Promise((resolve) => (resolveArtwork = resolve));
    store.dispatch(startSession(THREE_BREATHS));
    await flushPromises();

    store.dispatch(leaveSession());
    resolveArtwork("ginger.png");
    await flushPromises();

    expect(services.audio.getTrackPlayer()?.lockScreenMetadata).toBeNull();
  });

  it("leave the sound playing if they fail", async () => {
    jest.spyOn(FakePlayer.prototype, "setActiveForLockScreen").mockImplementationOnce(() => {
      throw new Error("The playback service is unavailable");
    });

    const { audio } = await createStoreInSession();

    expect(audio.getAudibleSources()).toEqual(["track"]);
  });

  it("belong to the player that resumes last", async () => {
    const { store } = await createStoreInSession();
    store.dispatch(toggleSessionPause());
    const play = jest.spyOn(FakePlayer.prototype, "play");

    store.dispatch(toggleSessionPause());

    expect(play.mock.contexts).toMatchObject([{ source: "whiteNoise" }, { source: "track" }]);
  });
});

describe("audio that cannot play", () => {
  it("runs the session on the monotonic clock if play throws", async () => {
    const { store, services } = await createStoreWithPlayBehavior("throws");
    expect(store.getState().activeSession?.hasSound).toBe(false);

    services.clock.advance(32_000);
    jest.advanceTimersByTime(250);

    expect(getSavedSessions(store)).toMatchObject([{ completed: true, durationSec: 30 }]);
  });

  it("runs without sound if the track cannot be rendered", async () => {
    const { store, services } = await createTestStore();
    services.audio.backend.getTrackUri = () => Promise.reject(new Error("The disk is full"));

    store.dispatch(startSession(THREE_BREATHS));
    await flushPromises();

    expect(store.getState().activeSession).toMatchObject({ hasSound: false, isPaused: false });
  });

  it("continues from the same position after a player error", async () => {
    const { store, services, audio } = await createStoreInSession();
    audio.advancePlayback(10_000);

    audio.getTrackPlayer()?.emitStatus({ error: "Decoder failed" });
    services.clock.advance(3000);
    store.dispatch(toggleSessionPause());

    expect(store.getState().activeSession).toMatchObject({ hasSound: false, position: 13 });
  });

  it("waits for Start if a browser ignores play", async () => {
    const { store } = await createStoreWithPlayBehavior("isIgnored");

    jest.advanceTimersByTime(2000);

    expect(store.getState().activeSession).toMatchObject({ isPaused: true, position: 0 });
  });

  it("runs without sound if Start is ignored too", async () => {
    const { store } = await createStoreWithPlayBehavior("isIgnored");
    jest.advanceTimersByTime(2000);

    store.dispatch(toggleSessionPause());
    jest.advanceTimersByTime(2000);

    expect(store.getState().activeSession).toMatchObject({ isPaused: false, hasSound: false });
  });
});

describe("previewSound", () => {
  it("stops the preview before it", async () => {
    const { store, services } = await createTestStore();
    void store.dispatch(previewSound("meow"));
    await flushPromises();

    void store.dispatch(previewSound("softPurr"));
    await flushPromises();

    expect(services.audio.getAudibleSources()).toEqual(["softPurr"]);
  });

  it("releases an ambient sound after 8 seconds", async () => {
    const { store, services } = await createTestStore();
    const preview = store.dispatch(previewSound("rain"));
    await flushPromises();

    services.audio.advancePlayback(8000);
    await preview;

    expect(services.audio.getOpenPlayers()).toEqual([]);
  });

  it("is stopped by a session", async () => {
    const { store, services } = await createTestStore();
    void store.dispatch(previewSound("rain"));
    await flushPromises();

    store.dispatch(startSession(THREE_BREATHS));
    await flushPromises();

    expect(services.audio.getAudibleSources()).toEqual(["track"]);
  });

  it("plays nothing during a session", async () => {
    const { store, audio } = await createStoreInSession();

    await store.dispatch(previewSound("meow"));

    expect(audio.getAudibleSources()).toEqual(["track"]);
  });

  it("tells the user if the sound cannot play", async () => {
    const { store, services } = await createTestStore();
    services.audio.setPlayBehavior("throws");

    await store.dispatch(previewSound("meow"));

    expect(store.getState().toast?.message).toBe("That sound couldn't play. Please try again.");
  });
});
