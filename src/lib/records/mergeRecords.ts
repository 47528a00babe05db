import { hasSameItems } from "@/src/lib/hasSameItems";

import type { HistoryEntry } from "./historyEntry";
import type { RecordSet } from "./recordSet";

interface Versioned {
  updatedAt: number;
}

/** On equal `updatedAt`, the server's copy wins over the local one, and a backup's copy loses. */
export type RecordOrigin = "sync" | "backup";

/** Returns an edit's `updatedAt`. It exceeds the previous one even if this clock is behind. */
export function getNextUpdatedAt(previous: Versioned | null | undefined, now: number): number {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}

function hasEqualFields(left: object, right: object): boolean {
  return Object.entries(left).every(([key, value]) => Reflect.get(right, key) === value);
}

/** Returns the last-written record, or `local` itself if `incoming` changes nothing. */
export function mergeRecord<Item extends Versioned>(
  local: Item | null | undefined,
  incoming: Item,
  origin: RecordOrigin,
): Item {
  if (!local || incoming.updatedAt > local.updatedAt) return incoming;
  const winsTie = incoming.updatedAt === local.updatedAt && origin === "sync";
  return winsTie && !hasEqualFields(local, incoming) ? incoming : local;
}

/** Returns `previous` itself if `next` has the same items, so that nothing is written again. */
function reuseIfEqual<Item>(previous: Item[], next: Item[]): Item[] {
  return hasSameItems(previous, next) ? previous : next;
}

/** Merges by key. Existing records keep their index, and new ones are appended. */
export function mergeRecords<Item extends Versioned>(
  local: Item[],
  incoming: Item[],
  getKey: (record: Item) => string,
  origin: RecordOrigin,
): Item[] {
  const recordsByKey = new Map(local.map((record) => [getKey(record), record]));
  for (const record of incoming) {
    const key = getKey(record);
    recordsByKey.set(key, mergeRecord(recordsByKey.get(key), record, origin));
  }
  return reuseIfEqual(local, [...recordsByKey.values()]);
}

/** Like `mergeRecords`. A session that exists locally keeps its device-only fields. */
export function mergeHistory(
  history: HistoryEntry[],
  { sessions, feelings }: Pick<RecordSet, "sessions" | "feelings">,
  origin: RecordOrigin,
): HistoryEntry[] {
  if (sessions.length === 0 && feelings.length === 0) return history;

  const entriesById = new Map<string, HistoryEntry>();
  for (const entry of history) entriesById.set(entry.session.id, entry);

  for (const incoming of sessions) {
    const entry = entriesById.get(incoming.id);
    if (!entry) {
      entriesById.set(incoming.id, { session: incoming, feeling: null });
      continue;
    }
    const { callId, savedToHealth } = entry.session;
    const session = mergeRecord(entry.session, { ...incoming, callId, savedToHealth }, origin);
    if (session !== entry.session) entriesById.set(incoming.id, { ...entry, session });
  }

  for (const incoming of feelings) {
    const entry = entriesById.get(incoming.sessionId);
    if (!entry) continue;
    const feeling = mergeRecord(entry.feeling, incoming, origin);
    if (feeling !== entry.feeling) entriesById.set(incoming.sessionId, { ...entry, feeling });
  }

  return reuseIfEqual(history, [...entriesById.values()]);
}
