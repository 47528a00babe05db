import { act, renderAsync } from "@testing-library/react-native";

import { App } from "@/src/app/App";

import { createTestStore, flushPromises, type TestStoreOptions } from "./createTestStore";
import { waitForTabTransition } from "./waitForTabTransition";

/** Launches the whole app on fakes and waits for its first screen. */
export async function renderApp(options: TestStoreOptions = {}) {
  const { store, services } = await createTestStore(options);
  await renderAsync(<App store={store} />);
  await act(flushPromises);
  await waitForTabTransition();
  return { store, services };
}
