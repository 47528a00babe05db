import type { AppStore } from "@/src/store/createStore";
import { DEFAULT_PREFERENCES, type Preferences } from "@/src/lib/records/preferences";
import type { StoredState } from "@/src/store/persistence/storedState";
import { startSession } from "@/src/store/session/startSession";

import { createTestStore, flushPromises, type TestStoreOptions } from "./createTestStore";
import { createOnboardedState } from "./storedState";

export type SessionRequest = Parameters<typeof startSession>[0];

export const THREE_BREATHS: SessionRequest = { kind: "threeBreaths", source: "home" };
export const WIND_DOWN: SessionRequest = { kind: "windDown", source: "home" };

export function createStateWithPreferences(preferences: Partial<Preferences>, state?: StoredState) {
  return createOnboardedState({
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
    ...state,
  });
}

/** Launches the store and starts a session whose track is playing at position 0. */
export async function createStoreInSession(request = THREE_BREATHS, options?: TestStoreOptions) {
  const { store, services } = await createTestStore(options);
  store.dispatch(startSession(request));
  await flushPromises();
  return { store, services, audio: services.audio };
}

export function getSavedSessions(store: AppStore) {
  return store.getState().history.map(({ session }) => session);
}
