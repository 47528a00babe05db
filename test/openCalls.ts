import { screen } from "@testing-library/react-native";

import type { TestStoreOptions } from "./createTestStore";
import { pressControl } from "./pressControl";
import { renderApp } from "./renderApp";

/** Launches the app and opens the Calls tab. */
export async function openCalls(options?: TestStoreOptions) {
  const app = await renderApp(options);
  await pressControl("Calls", "tab");
  await screen.findByText("Schedule");
  return app;
}
