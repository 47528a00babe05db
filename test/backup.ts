import { serializeBackup } from "@/src/lib/backup/serializeBackup";
import { startFullUpload } from "@/src/lib/sync/outbox";

import { createCat, createFeeling, createSession, TEST_START_TIME } from "./fixtures";
import { createOnboardedState } from "./storedState";

/** A backup from the start of the test, by default with a cat called Biscuit and one session. */
export function createBackupText(overrides: Partial<Parameters<typeof serializeBackup>[0]> = {}) {
  const session = createSession();
  const source = {
    cat: createCat({ name: "Biscuit" }),
    patterns: [],
    letters: [],
    history: [{ session, feeling: createFeeling(session) }],
  };
  return serializeBackup({ ...source, ...overrides }, TEST_START_TIME);
}

/** The stored state of a device that has a cloud copy and has sync switched off. */
export function createLinkedState() {
  const membership = {
    deviceId: "22222222-2222-4222-8222-222222222222",
    isOn: false,
    cursor: null,
    outbox: startFullUpload(),
    lastSyncedAt: null,
    hasSkippedRecords: false,
  };
  return createOnboardedState({ sync: { membership, revocation: null } });
}
