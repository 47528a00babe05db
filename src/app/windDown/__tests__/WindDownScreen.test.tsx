import { screen } from "@testing-library/react-native";

import type { StoredState } from "@/src/store/persistence/storedState";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { playSeconds, renderAppInSession } from "@/test/renderSession";
import { createStateWithPreferences, WIND_DOWN } from "@/test/session";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

async function renderSetUp(state?: StoredState) {
  const app = await renderApp({ state });
  await pressControl(/^Wind down/);
  await screen.findByRole("button", { name: "Begin" });
  return app;
}

describe("Wind down's set-up", () => {
  it("lets a free user preview a sound without choosing it", async () => {
    const { store, services } = await renderSetUp();

    await pressControl("Play rain");

    expect(services.audio.getAudibleSources()).toEqual(["rain"]);
    expect(store.getState().preferences.ambientSound).toBeNull();
  });

  it("stops the preview when the screen is closed", async () => {
    const { services } = await renderSetUp();
    await pressControl("Play rain");

    await pressControl("Close");

    expect(services.audio.getOpenPlayers()).toEqual([]);
  });

  it("opens the Paywall when a free user chooses a sound", async () => {
    const { store } = await renderSetUp();

    await pressControl("Rain, Plus", "radio");

    expect(await screen.findByRole("button", { name: "Restore" })).toBeOnTheScreen();
    expect(store.getState().preferences.ambientSound).toBeNull();
  });

  it("selects a sound with Plus", async () => {
    await renderSetUp(createOnboardedState({ entitlement: LIFETIME_ENTITLEMENT }));

    await pressControl("Rain", "radio");

    expect(screen.getByRole("radio", { name: "Rain" })).toBeChecked();
  });

  it("keeps the stored sound after Plus has expired", async () => {
    const { store } = await renderSetUp(createStateWithPreferences({ ambientSound: "rain" }));

    await pressControl("Waves only", "radio");

    expect(screen.getByRole("radio", { name: "Waves only" })).toBeChecked();
    expect(store.getState().preferences.ambientSound).toBe("rain");
  });

  it("is skipped on the way back from the session", async () => {
    await renderSetUp();
    await pressControl("Begin");

    await pressControl("End");

    expect(screen.getByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });
});

describe("a running Wind down", () => {
  it("plays haptics for the first three breaths only", async () => {
    const { services } = await renderAppInSession(WIND_DOWN);

    playSeconds(services, 50);

    expect(services.haptics.playedCues).toHaveLength(6);
  });
});
