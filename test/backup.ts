import { serializeBackup } from "@/src/lib/backup/serializeBackup";

import { createCat, createFeeling, createSession, TEST_START_TIME } from "./fixtures";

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
