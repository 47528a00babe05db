import { createTaskQueue } from "@/src/lib/createTaskQueue";
import type { StorageService } from "@/src/services/storageService";

import { getStorageChanges } from "./getStorageChanges";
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

  return {
    async read() {
      const { state, version } = await readStoredState(await storage.readEntries());
      writtenState = version === STORAGE_VERSION ? state : null;
      return state;
    },
    write: (state) =>
      enqueue(async () => {
        const { entries, removedKeys } = getStorageChanges(writtenState, state);
        if (entries.length > 0) await storage.writeEntries(entries);
        if (removedKeys.length > 0) await storage.removeKeys(removedKeys);
        writtenState = state;
      }),
  };
}
