import { BOX_BREATHING, FOUR_SEVEN_EIGHT, LONG_EXHALE } from "@/src/constants/patterns";
import { selectSessionEndTime, selectThreeBreathPlans } from "@/src/store/session/selectors";
import { startPatternTrial, startSession } from "@/src/store/session/startSession";
import { createTestStore, flushPromises } from "@/test/createTestStore";
import { createCat } from "@/test/fixtures";
import {
  createStateWithPreferences,
  createStoreInSession,
  getSavedSessions,
  THREE_BREATHS,
  WIND_DOWN,
} from "@/test/session";
import { createOnboardedState } from "@/test/storedState";

describe("startSession", () => {
  it("returns true when it starts a session", async () => {
    const { store } = await createTestStore();

    expect(store.dispatch(startSession(THREE_BREATHS))).toBe(true);
  });

  it("starts nothing during another session", async () => {
    const { store, audio } = await createStoreInSession();

    const hasStarted = store.dispatch(startSession(WIND_DOWN));
    await flushPromises();

    expect(hasStarted).toBe(false);
    expect(store.getState().activeSession?.kind).toBe("threeBreaths");
    expect(audio.getAudibleSources()).toEqual(["track"]);
  });

  it("starts nothing before onboarding", async () => {
    const { store } = await createTestStore({ state: {} });

    expect(store.dispatch(startSession(THREE_BREATHS))).toBe(false);
  });

  it("replaces an unanswered Feeling", async () => {
    const { store, audio } = await createStoreInSession();
    audio.advancePlayback(32_000);

    store.dispatch(startSession(THREE_BREATHS));
    await flushPromises();
    audio.advancePlayback(32_000);

    expect(getSavedSessions(store).map(({ durationSec }) => durationSec)).toEqual([30, 30]);
  });

  it("expects the end after the lead-in and three breaths", async () => {
    const { store } = await createStoreInSession();

    expect(selectSessionEndTime(store.getState())).toBe(Date.parse("2027-01-11T08:00:32+01:00"));
  });

  it("shows the session and the cat on the lock screen", async () => {
    const { audio } = await createStoreInSession();

    expect(audio.getTrackPlayer()?.lockScreenMetadata).toEqual({
      title: "Three breaths",
      artist: "with Miso",
      artworkUrl: "ginger.png",
    });
  });

  it("adds the purr to the track when the cat purrs after each breath", async () => {
    const state = createOnboardedState({ cat: createCat({ purrAfterBreath: true }) });

    const { audio } = await createStoreInSession(THREE_BREATHS, { state });

    expect(audio.renderedPlans).toMatchObject([{ purrAfterBreath: true }]);
  });

  it.each([
    ["beforeCall", BOX_BREATHING.id, 48],
    ["cantSleep", FOUR_SEVEN_EIGHT.id, 57],
    ["screenBreak", LONG_EXHALE.id, 30],
    ["betweenTasks", LONG_EXHALE.id, 30],
  ] as const)(
    "saves the quick session %s with its own pattern",
    async (quickPreset, patternId, durationSec) => {
      const state = createStateWithPreferences({ patternId: FOUR_SEVEN_EIGHT.id });
      const request = { kind: "quick", source: "shortcut", quickPreset } as const;
      const { store, audio } = await createStoreInSession(request, { state });

      audio.advancePlayback(60_000);

      expect(getSavedSessions(store)).toMatchObject([{ ...request, patternId, durationSec }]);
    },
  );
});

describe("startPatternTrial", () => {
  it("ends without saving a session or asking for a feeling", async () => {
    const { store, services } = await createTestStore();
    store.dispatch(startPatternTrial({ inhale: 2, hold: 0, exhale: 3, hold2: 1 }));
    await flushPromises();

    services.audio.advancePlayback(20_000);

    expect(store.getState().activeSession).toBeNull();
    expect(getSavedSessions(store)).toEqual([]);
  });
});

describe("selectThreeBreathPlans", () => {
  it("lists the user's pattern first and each built-in pattern once", async () => {
    const state = createStateWithPreferences({ patternId: FOUR_SEVEN_EIGHT.id });
    const { store } = await createTestStore({ state });

    const plans = selectThreeBreathPlans(store.getState());

    expect(plans.map(({ durations }) => durations.exhale)).toEqual([8, 6, 4]);
  });
});
