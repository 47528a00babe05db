import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { FOUR_SEVEN_EIGHT } from "@/src/constants/patterns";
import { createActiveSession } from "@/test/activeSession";
import { flushPromises } from "@/test/createTestStore";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { TEST_START_TIME } from "@/test/fixtures";
import { renderApp } from "@/test/renderApp";
import { playSeconds, renderAppInSession } from "@/test/renderSession";
import { createStateWithPreferences, THREE_BREATHS } from "@/test/session";
import { createOnboardedState } from "@/test/storedState";

function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

describe("Session", () => {
  it("makes 6 phase announcements in a long-exhale session", async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    const { services } = await renderAppInSession();

    playSeconds(services, 31);

    expect(announce.mock.calls.flat()).toEqual([
      "Breathe in",
      "Breathe out",
      "Breathe in",
      "Breathe out",
      "Breathe in",
      "Breathe out",
    ]);
  });

  it("announces the question of Feeling", async () => {
    const { services } = await renderAppInSession();

    playSeconds(services, 32);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "How does it feel now?",
    );
  });

  it("plays a haptic cue for each inhale, each exhale and the end", async () => {
    const { services } = await renderAppInSession();

    playSeconds(services, 34);

    expect(services.haptics.playedCues.join(" ")).toBe(
      "inhale exhale inhale exhale inhale exhale finished",
    );
  });

  it("plays no haptics on a desktop", async () => {
    const device = createFakeDevice({ kind: "desktop" });
    const { services } = await renderAppInSession(THREE_BREATHS, { services: { device } });

    playSeconds(services, 8);

    expect(services.haptics.playedCues).toEqual([]);
  });

  it("keeps label, glow and sound together through a stall and a pause", async () => {
    const state = createStateWithPreferences({ patternId: FOUR_SEVEN_EIGHT.id });
    const { services } = await renderAppInSession(THREE_BREATHS, { state });

    playSeconds(services, 12);
    services.clock.advance(2000, { areTimersFrozen: true });
    playSeconds(services, 8);
    pressButton("Pause");
    playSeconds(services, 7);
    pressButton("Resume");
    playSeconds(services, 11);

    expect(screen.getByRole("heading", { name: "Breathe out" })).toBeOnTheScreen();
    expect(screen.getByText("4-7-8 · breath 2 of 3")).toBeOnTheScreen();
    // The lead-in, 19 s of breath 1, 4 s in, 7 s of hold and 1 s out.
    expect(services.audio.getTrackPlayer()?.position).toBe(33);

    // Pausing stops the animation at the position that it was given.
    pressButton("Pause");
    await act(() =>
      new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)),
    );
    const glow = screen.getByTestId("glow", { includeHiddenElements: true });
    expect(getAnimatedStyle(glow).transform).toContainEqual({ scale: expect.closeTo(1.0905, 3) });
  });

  it("starts the sound before its screen opens", async () => {
    const { services } = await renderApp();
    const createTrackPlayer = services.audio.backend.createTrackPlayer;
    let wasScreenOpen: boolean | undefined;
    services.audio.backend.createTrackPlayer = (uri) => {
      wasScreenOpen = screen.queryByRole("button", { name: "End" }) !== null;
      return createTrackPlayer(uri);
    };

    pressButton("Three breaths");
    await screen.findByRole("button", { name: "End" });

    expect(wasScreenOpen).toBe(false);
  });

  it("opens while its track is still rendering", async () => {
    const { services } = await renderApp();
    services.audio.backend.getTrackUri = () => new Promise(() => {});

    pressButton("Three breaths");

    expect(await screen.findByRole("heading", { name: "Settle in" })).toBeOnTheScreen();
  });

  it("shows a quick session's title and guidance", async () => {
    await renderAppInSession({ kind: "quick", source: "home", quickPreset: "beforeCall" });

    expect(screen.getByText("Before a call · breath 1 of 3")).toBeOnTheScreen();
    expect(screen.getByText("Feet on the floor. The call can wait a minute.")).toBeOnTheScreen();
  });

  it("says that sound is off when audio fails", async () => {
    const { services } = await renderAppInSession();

    act(() => services.audio.getTrackPlayer()?.emitStatus({ error: "Decoder failed" }));

    expect(screen.getByText("Sound is off. Follow the glow.")).toBeOnTheScreen();
    pressButton("End");
  });

  it("returns to the previous screen on End and says that the breath was saved", async () => {
    const { services } = await renderAppInSession();
    playSeconds(services, 13);

    pressButton("End");
    await act(flushPromises);

    expect(screen.getByRole("tab", { name: "Home" })).toBeOnTheScreen();
    expect(screen.getByText("Saved. Every breath counts.")).toBeOnTheScreen();
  });

  it("opens on Feeling from a cold start", async () => {
    const activeSession = createActiveSession({ position: 32, completedAt: TEST_START_TIME });

    await renderApp({ state: createOnboardedState({ activeSession }) });

    expect(await screen.findByText("How does it feel now?")).toBeOnTheScreen();
  });
});
