import * as v from "valibot";

import { hasSameItems } from "@/src/lib/hasSameItems";
import { getByteLength, MAX_STORED_VALUE_BYTES } from "@/src/lib/storageLimit";
import type { StorageEntry } from "@/src/services/storageService";

import { getFirstChangedMonth, splitHistory } from "./historyPages";
import {
  STORAGE_VERSION,
  STORED_SLICE_NAMES,
  type StoredState,
  storedStateSchema,
} from "./storedState";

interface StorageChanges {
  entries: StorageEntry[];
  removedKeys: string[];
}

/** Throws for a value that could not be read again, which would block the next launch. */
function serializeSlice(name: keyof StoredState, value: unknown): string {
  v.parse(storedStateSchema.entries[name], value);
  const text = JSON.stringify(value);
  if (getByteLength(text) > MAX_STORED_VALUE_BYTES) {
    throw new Error(`Slice ${name} exceeds ${MAX_STORED_VALUE_BYTES} bytes`);
  }
  return text;
}

function getHistoryChanges(previous: StoredState | null, next: StoredState): StorageChanges {
  const previousHistory = previous?.history ?? [];
  const nextHistory = next.history ?? [];
  const startTime =
    previousHistory === nextHistory ? null : getFirstChangedMonth(previousHistory, nextHistory);
  if (startTime === null) return { entries: [], removedKeys: [] };

  const previousPages = splitHistory(previousHistory, startTime);
  const nextPages = splitHistory(nextHistory, startTime);
  return {
    entries: [...nextPages]
      .filter(([key, page]) => !hasSameItems(previousPages.get(key) ?? [], page))
      .map(([key, page]) => [key, serializeSlice("history", page)]),
    removedKeys: [...previousPages.keys()].filter((key) => !nextPages.has(key)),
  };
}

/** Returns the writes that turn `previous` into `next`. With `null`, everything is written. */
export function getStorageChanges(previous: StoredState | null, next: StoredState): StorageChanges {
  const { entries, removedKeys } = getHistoryChanges(previous, next);
  for (const name of STORED_SLICE_NAMES) {
    if (name !== "history" && next[name] !== previous?.[name]) {
      entries.push([name, serializeSlice(name, next[name])]);
    }
  }
  if (previous === null) entries.push(["version", String(STORAGE_VERSION)]);
  return { entries, removedKeys };
}
