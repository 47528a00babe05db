import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { StoredState } from "@/src/store/persistence/storedState";
import { flushPromises } from "@/test/createTestStore";
import { renderApp } from "@/test/renderApp";
import { playSeconds, renderAppInSession } from "@/test/renderSession";
import { createStateWithPreferences, WIND_DOWN } from "@/test/session";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

async function renderSetUp(state?: StoredState) {
  const app = await renderApp({ state });
  fireEvent.press(screen.getByRole("button", { name: /^Wind down/ }));
  await screen.findByRole("button", { name: "Begin" });
  return app;
}

async function press(role: "button" | "radio", name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(flushPromises);
}

describe("Wind down's set-up", () => {
  it("lets a free user preview a sound without choosing it", async () => {
    const { store, services } = await renderSetUp();

    await press("button", "Play rain");

    expect(services.audio.getAudibleSources()).toEqual(["rain"]);
    expect(store.getState().preferences.ambientSound).toBeNull();
  });

  it("stops the preview when the screen is closed", async () => {
    const { services } = await renderSetUp();
    await press("button", "Play rain");

    await press("button", "Close");

    expect(services.audio.getOpenPlayers()).toEqual([]);
  });

  it("opens the Paywall when a free user chooses a sound", async () => {
    const { store } = await renderSetUp();

    await press("radio", "Rain, Plus");

    expect(await screen.findByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
    expect(store.getState().preferences.ambientSound).toBeNull();
  });

  it("selects a sound with Plus", async () => {
    await renderSetUp(createOnboardedState({ entitlement: LIFETIME_ENTITLEMENT }));

    await press("radio", "Rain");

    expect(screen.getByRole("radio", { name: "Rain" })).toBeChecked();
  });

  it("keeps the stored sound after Plus has expired", async () => {
    const { store } = await renderSetUp(createStateWithPreferences({ ambientSound: "rain" }));

    await press("radio", "Waves only");

    expect(screen.getByRole("radio", { name: "Waves only" })).toBeChecked();
    expect(store.getState().preferences.ambientSound).toBe("rain");
  });

  it("is skipped on the way back from the session", async () => {
    await renderSetUp();
    await press("button", "Begin");

    await press("button", "End");

    expect(screen.getByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });
});

describe("a running Wind down", () => {
  afterEach(() => jest.useRealTimers());

  it("hides its controls after 8 seconds and brings them back on a tap", async () => {
    await renderAppInSession(WIND_DOWN);
    jest.useFakeTimers();
    await press("button", "Pause");
    await press("button", "Resume");

    await act(() => jest.advanceTimersByTimeAsync(8000));
    expect(screen.queryByRole("button", { name: "Pause" })).toBeNull();
    act(() => fireGestureHandler(getByGestureTestId("tap"), [{ state: State.ACTIVE }]));

    expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });

  it("plays haptics for the first three breaths only", async () => {
    const { services } = await renderAppInSession(WIND_DOWN);

    playSeconds(services, 50);

    expect(services.haptics.playedCues).toHaveLength(6);
  });
});
