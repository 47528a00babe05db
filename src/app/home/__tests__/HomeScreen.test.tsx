import { act, screen } from "@testing-library/react-native";

import { DEFAULT_PREFERENCES } from "@/src/lib/records/preferences";
import { selectActiveSession } from "@/src/store/session/selectors";
import { flushPromises } from "@/test/createTestStore";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

const preferences = { ...DEFAULT_PREFERENCES, windDownMin: 12 };

describe("HomeScreen", () => {
  it("changes the greeting while it stays open", async () => {
    const { services } = await renderApp();

    await act(async () => {
      services.clock.setTime("2027-01-11T17:00:00");
      await flushPromises();
    });

    expect(screen.getByRole("heading", { name: "Good evening" })).toBeOnTheScreen();
  });

  it("starts a quick session with the chip's preset", async () => {
    const { store } = await renderApp();

    await pressControl("Can't sleep");

    expect(selectActiveSession(store.getState())).toMatchObject({
      kind: "quick",
      quickPreset: "cantSleep",
      source: "home",
    });
  });

  it("shows the free Wind down length without Plus", async () => {
    await renderApp({ state: createOnboardedState({ preferences }) });

    expect(screen.getByRole("button", { name: "Wind down, 5 minutes" })).toBeOnTheScreen();
  });

  it("shows the stored Wind down length with Plus", async () => {
    await renderApp({
      state: createOnboardedState({ preferences, entitlement: LIFETIME_ENTITLEMENT }),
    });

    expect(screen.getByRole("button", { name: "Wind down, 12 minutes" })).toBeOnTheScreen();
  });

  it("marks the letter button when Monday's letter arrives", async () => {
    const { services } = await renderApp();

    await act(async () => {
      services.clock.setTime("2027-01-18T08:00:00");
      await flushPromises();
    });

    expect(await screen.findByRole("button", { name: "New letter from Miso" })).toBeOnTheScreen();
  });
});
