import { createTaskQueue } from "@/src/lib/createTaskQueue";
import type { StorageService } from "@/src/services/storageService";

import { getStorageChanges } from "./getStorageChanges";
import { HISTORY_KEY_PREFIX } from "./historyPages";
import { readStoredState } from "./readStoredState";
import { STORAGE_VERSION, type StoredState } from "./storedState";

export interface StateStorage {
  read(): Promise<StoredState>;
  /** Writes what differs from the last successful write, so a failed write is included again. */
  write(state: StoredState): Promise<void>;
}

export function createStateStorage(storage: StorageService): StateStorage {
  const enqueue = createTaskQueue();
  let writtenState: StoredState | null = null;
  /** The history pages of failed writes. Any of them may be in storage. */
  let unconfirmedPageKeys: string[] = [];

  async function writeChanges(state: StoredState): Promise<void> {
    const { entries, removedKeys } = getStorageChanges(writtenState, state);
    const pageKeys = entries
      .map(([key]) => key)
      .filter((key) => key.startsWith(HISTORY_KEY_PREFIX));
    // A page of a failed write is written again, unless the history was erased meanwhile.
    const staleKeys = [
      ...removedKeys,
      ...unconfirmedPageKeys.filter((key) => !pageKeys.includes(key)),
    ];

    // Removal comes first, so that an erase works on full storage and never only appears complete.
    if (staleKeys.length > 0) await storage.removeKeys(staleKeys);
    unconfirmedPageKeys = pageKeys;
    if (entries.length > 0) await storage.writeEntries(entries);
    unconfirmedPageKeys = [];
    writtenState = state;
  }

  return {
    async read() {
      const { state, version } = await readStoredState(await storage.readEntries());
      writtenState = version === STORAGE_VERSION ? state : null;
      return state;
    },
    write: (state) => enqueue(() => writeChanges(state)),
  };
}
