import { createStore, delMany, entries, setMany } from "idb-keyval";

import type { StorageService } from "@/src/services/storageService";

export function createStorageService(): StorageService {
  const objectStore = createStore("purrtide", "state");
  return {
    readEntries: () => entries<string, string>(objectStore),
    writeEntries: (newEntries) => setMany(newEntries, objectStore),
    removeKeys: (keys) => delMany(keys, objectStore),
    requestPersistence: () => void navigator.storage.persist(),
  };
}
