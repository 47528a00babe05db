import { screen } from "@testing-library/react-native";

import type { StoredState } from "@/src/store/persistence/storedState";

import { pressControl } from "./pressControl";
import { renderApp } from "./renderApp";
import { createOnboardedState } from "./storedState";

export async function openJourney(state: StoredState = {}) {
  const app = await renderApp({ state: createOnboardedState(state) });
  await pressControl("Journey", "tab");
  await screen.findByRole("heading", { name: "Journey" });
  return app;
}
