import type { Reducer, Store } from "@reduxjs/toolkit";
import type { PersistConfig } from "redux-persist";
import persistReducer from "redux-persist/lib/persistReducer";
import persistStore from "redux-persist/lib/persistStore";

import type { StorageService } from "@/src/services/storageService";
import { rootReducer } from "@/src/store/rootReducer";
import {
  storageLoaded,
  storageReadFailed,
  storageWriteSettled,
} from "@/src/store/slices/storageSlice";
import type { Persistence, RootState } from "@/src/store/types";

import { createStateStorage } from "./createStateStorage";
import { NewerVersionError } from "./readStoredState";
import { STORAGE_VERSION, STORED_SLICE_NAMES, type StoredState } from "./storedState";

/**
 * Connects redux-persist to `storage`. After a failed read, redux-persist overwrites the stored
 * state with the initial one, so it is only started once the read has succeeded.
 */
export function createPersistence(
  storage: StorageService,
  getStore: () => Store<RootState>,
): { persistedReducer: Reducer<RootState>; persistence: Persistence } {
  const stateStorage = createStateStorage(storage);
  let storedState: StoredState = {};
  let loading: Promise<void> | null = null;

  async function writeCurrentState(): Promise<void> {
    const { dispatch, getState } = getStore();
    try {
      await stateStorage.write(getState());
      dispatch(storageWriteSettled({ hasFailed: false }));
    } catch (error) {
      dispatch(storageWriteSettled({ hasFailed: true }));
      throw error;
    }
  }

  async function readAndRehydrate(): Promise<void> {
    const store = getStore();
    try {
      storedState = await stateStorage.read();
    } catch (error) {
      loading = null;
      store.dispatch(
        storageReadFailed(error instanceof NewerVersionError ? "newerVersion" : "unreadable"),
      );
      throw error;
    }
    await new Promise<void>((resolve) => persistStore(store, null, resolve));
    store.dispatch(storageLoaded());
  }

  function load(): Promise<void> {
    loading ??= readAndRehydrate();
    return loading;
  }

  // `deserialize` is a documented option that the library's types omit.
  const config: PersistConfig<RootState> & { deserialize: boolean } = {
    key: "root",
    version: STORAGE_VERSION,
    whitelist: STORED_SLICE_NAMES,
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => storedState,
      // A failure is in the state, which shows it to the user.
      setItem: () => writeCurrentState().catch(() => {}),
      removeItem: () => Promise.reject(new Error("purge() is unsupported: dispatch dataErased")),
    },
  };

  return {
    persistedReducer: persistReducer(config, rootReducer) as unknown as Reducer<RootState>,
    persistence: { load, flush: () => load().then(writeCurrentState) },
  };
}
