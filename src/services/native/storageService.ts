import AsyncStorage from "@react-native-async-storage/async-storage";

import type { StorageEntry, StorageService } from "@/src/services/storageService";

/** Libraries share AsyncStorage with the app. */
const KEY_PREFIX = "purrtide:";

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
    writeEntries: (entries) =>
      AsyncStorage.multiSet(entries.map(([key, value]) => [KEY_PREFIX + key, value])),
    removeKeys: (keys) => AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key)),
    requestPersistence: () => {},
  };
}
