import type { StorageEntry } from "@/src/services/storageService";

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** In-memory storage that, like Android's, cannot read a value above 2 MB. */
export function createFakeStorage(initialEntries: StorageEntry[] = []) {
  const values = new Map(initialEntries);
  return {
    values,
    async readEntries(): Promise<StorageEntry[]> {
      for (const [key, value] of values) {
        if (Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES)
          throw new Error(`${key} is too large`);
      }
      return [...values];
    },
    async writeEntries(entries: StorageEntry[]) {
      for (const [key, value] of entries) values.set(key, value);
    },
    requestPersistence() {},
    async removeKeys(keys: string[]) {
      for (const key of keys) values.delete(key);
    },
  };
}
