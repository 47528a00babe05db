import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeHealth } from "@/dev/fakeHealth";
import { flushPromises, type TestStoreOptions } from "@/test/createTestStore";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";

const HEALTH_SWITCH = { name: /^Save mindful minutes/ };

async function renderMe(options?: TestStoreOptions) {
  const app = await renderApp(options);
  await pressControl("Me", "tab");
  await screen.findByText("With you since January");
  await act(flushPromises);
  return app;
}

async function renameCat(name: string) {
  fireEvent.press(screen.getByRole("button", { name: "Rename Miso" }));
  fireEvent.changeText(screen.getByLabelText("Cat's name"), name);
  fireEvent.press(screen.getByRole("button", { name: "Save name" }));
  await act(flushPromises);
}

describe("Me", () => {
  it("renames the cat", async () => {
    await renderMe();

    await renameCat("  Mochi ");

    expect(screen.getByRole("heading", { name: "Mochi" })).toBeOnTheScreen();
  });

  it("refuses a blank name", async () => {
    const { store } = await renderMe();

    await renameCat(" ");

    expect(screen.getByText("Please enter a name.")).toBeOnTheScreen();
    expect(store.getState().cat?.name).toBe("Miso");
  });

  it("has no health switch without a health store", async () => {
    await renderMe({ services: { health: createFakeHealth("unavailable") } });

    expect(screen.queryByRole("switch", HEALTH_SWITCH)).toBeNull();
  });

  it("turns the health switch off again after a denial", async () => {
    await renderMe({ services: { health: createFakeHealth("denied") } });

    fireEvent.press(screen.getByRole("switch", HEALTH_SWITCH));
    await screen.findByText(/^Saving is off/);

    expect(screen.getByRole("switch", HEALTH_SWITCH)).not.toBeChecked();
  });

  it("says that the app is not a medical device", async () => {
    await renderMe();

    expect(screen.getByText(/^Purrtide is not a medical device/)).toBeOnTheScreen();
  });

  it("turns statistics off", async () => {
    const { store } = await renderMe();

    fireEvent.press(screen.getByRole("switch", { name: "Anonymous statistics" }));

    expect(store.getState().preferences.analytics).toBe(false);
  });
});
