import { screen } from "@testing-library/react-native";

import type { StoredState } from "@/src/store/persistence/storedState";
import { createFakeClock } from "@/test/fakes/fakeClock";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

async function openCustomize(state: StoredState = {}, clock = createFakeClock()) {
  const { store } = await renderApp({ state: createOnboardedState(state), services: { clock } });
  await pressControl("Me", "tab");
  await pressControl(/^Customize/);
  return store;
}

async function chooseOption(name: string) {
  await pressControl(name, "radio");
}

it("stores each choice at once with Plus", async () => {
  const store = await openCustomize({ entitlement: LIFETIME_ENTITLEMENT });

  await chooseOption("Tuxedo");
  await chooseOption("Plum");

  expect(store.getState().cat).toMatchObject({ breed: "tuxedo", cushion: "plum" });
});

it("previews a choice on the free tier without storing it or opening the Paywall", async () => {
  const store = await openCustomize();

  await chooseOption("Tuxedo");

  expect(screen.getByRole("radio", { name: "Tuxedo" })).toBeChecked();
  expect(store.getState().cat?.breed).toBe("ginger");
});

it("stores the previewed look once Plus is bought", async () => {
  const store = await openCustomize();
  await chooseOption("Library");

  await pressControl("Keep this look with Plus");
  await pressControl("Start free trial");
  await screen.findByText("Welcome to Plus");

  expect(store.getState().cat?.room).toBe("library");
});

it("says when the winter room opens if it is chosen out of season", async () => {
  const clock = createFakeClock(Date.parse("2027-07-01"));
  await openCustomize({ entitlement: LIFETIME_ENTITLEMENT }, clock);

  await chooseOption("Winter");

  expect(screen.getByText(/open from December to February/)).toBeOnTheScreen();
});
