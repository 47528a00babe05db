import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import type { StorageEntry, StorageService } from "@/src/services/storageService";

/** Libraries share AsyncStorage with the app. */
const KEY_PREFIX = "purrtide:";

/** iOS writes a longer value to a file of its own, and all shorter ones together to one file. */
const IOS_MAX_INLINE_LENGTH = 1024;

/**
 * On Android, `multiSet` is one transaction. On iOS it continues after a file that it cannot write,
 * which would store a sync cursor without its records, so each long value ends a batch there.
 */
function getWriteBatches(entries: StorageEntry[]): StorageEntry[][] {
  const batches: StorageEntry[][] = [];
  let batch: StorageEntry[] = [];
  for (const [key, value] of entries) {
    batch.push([KEY_PREFIX + key, value]);
    if (Platform.OS === "ios" && value.length > IOS_MAX_INLINE_LENGTH) {
      batches.push(batch);
      batch = [];
    }
  }
  return batch.length > 0 ? [...batches, batch] : batches;
}

export function createStorageService(): StorageService {
  return {
    async readEntries() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      if (keys.length === 0) return [];

      const entries = await AsyncStorage.multiGet(keys);
      return entries.map(([key, value]): StorageEntry => {
        if (value === null) throw new Error(`AsyncStorage lists key ${key} but returned no value`);
        return [key.slice(KEY_PREFIX.length), value];
      });
    },
    async writeEntries(entries) {
      for (const batch of getWriteBatches(entries)) await AsyncStorage.multiSet(batch);
    },
    removeKeys: (keys) => AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key)),
    requestPersistence: () => {},
  };
}
