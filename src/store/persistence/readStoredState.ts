import createMigrate from "redux-persist/lib/createMigrate";
import * as v from "valibot";

import type { StorageEntry } from "@/src/services/storageService";

import { HISTORY_KEY_PREFIX } from "./historyPages";
import {
  STORAGE_MIGRATIONS,
  STORAGE_VERSION,
  type StoredState,
  storedStateSchema,
} from "./storedState";

export class NewerVersionError extends Error {}

function joinEntries(entries: StorageEntry[]): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  const historyPages: unknown[] = [];
  for (const [key, text] of [...entries].sort(([left], [right]) => (left < right ? -1 : 1))) {
    if (key.startsWith(HISTORY_KEY_PREFIX)) historyPages.push(JSON.parse(text));
    else values[key] = JSON.parse(text);
  }
  return { ...values, history: historyPages.flat() };
}

/** Parses, migrates and validates the stored entries. It throws unless all of them are usable. */
export async function readStoredState(
  entries: StorageEntry[],
  migrations = STORAGE_MIGRATIONS,
): Promise<{ state: StoredState; version: number | null }> {
  if (entries.length === 0) return { state: {}, version: null };

  const values = joinEntries(entries);
  const version = v.parse(v.number(), values.version);
  if (version > STORAGE_VERSION) {
    throw new NewerVersionError(`Stored version ${version} exceeds ${STORAGE_VERSION}`);
  }

  const migrate = createMigrate(migrations);
  const migratedValues = await migrate(
    { ...values, _persist: { version, rehydrated: false } },
    STORAGE_VERSION,
  );
  return { state: v.parse(storedStateSchema, migratedValues), version };
}
