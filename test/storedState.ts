import type { Entitlement } from "@/src/lib/records/entitlement";
import { getStorageChanges } from "@/src/store/persistence/getStorageChanges";
import type { StoredState } from "@/src/store/persistence/storedState";

import { createCat } from "./fixtures";

export const LIFETIME_ENTITLEMENT: Entitlement = { plus: true, kind: "lifetime", expiresAt: null };

/** The stored state of a user who completed onboarding. */
export function createOnboardedState(overrides: StoredState = {}): StoredState {
  return {
    cat: createCat(),
    install: { id: "11111111-1111-4111-8111-111111111111" },
    ...overrides,
  };
}

export function createStorageEntries(state: StoredState) {
  return getStorageChanges(null, state).entries;
}
