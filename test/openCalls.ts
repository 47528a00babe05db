import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushPromises, type TestStoreOptions } from "./createTestStore";
import { renderApp } from "./renderApp";

export async function pressControl(
  role: "button" | "checkbox" | "radio" | "switch",
  name: string | RegExp,
) {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await act(flushPromises);
}

/** Launches the app and opens the Calls tab. */
export async function openCalls(options?: TestStoreOptions) {
  const app = await renderApp(options);
  const tab = await screen.findByRole("tab", { name: "Calls" });
  await act(async () => fireEvent.press(tab));
  await screen.findByText("Schedule");
  return app;
}
