import { act, screen } from "@testing-library/react-native";

import { startSession } from "@/src/store/session/startSession";

import { flushPromises, type TestServices, type TestStoreOptions } from "./createTestStore";
import { renderApp } from "./renderApp";
import { THREE_BREATHS } from "./session";

/** Launches the app and starts a session, whose screen then shows at position 0. */
export async function renderAppInSession(request = THREE_BREATHS, options?: TestStoreOptions) {
  const app = await renderApp(options);
  await act(async () => {
    app.store.dispatch(startSession(request));
    await flushPromises();
  });
  await screen.findByRole("button", { name: "End" });
  return app;
}

/** Plays the track one second at a time, so that the screen renders each phase on the way. */
export function playSeconds(services: TestServices, secondCount: number) {
  for (let second = 0; second < secondCount; second++) {
    act(() => services.audio.advancePlayback(1000));
  }
}
