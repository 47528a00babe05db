import { screen, userEvent } from "@testing-library/react-native";

import type { StoredState } from "@/src/store/persistence/storedState";

import { renderApp } from "./renderApp";
import { createOnboardedState } from "./storedState";

export async function openJourney(state: StoredState = {}) {
  const app = await renderApp({ state: createOnboardedState(state) });
  await userEvent.press(screen.getByRole("tab", { name: "Journey" }));
  await screen.findByRole("heading", { name: "Journey" });
  return app;
}
