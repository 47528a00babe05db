import type { Cat } from "@/src/lib/records/cat";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";
import type { Letter } from "@/src/lib/records/letter";
import type { Pattern } from "@/src/lib/records/pattern";

import { CAT_KEY, type Outbox } from "./outbox";

/** The server's limit for each list in a request. */
const MAX_BATCH_LENGTH = 1000;

export type UploadItem = { cat: Cat } | { pattern: Pattern } | { letter: Letter } | HistoryEntry;

interface LocalRecords {
  cat: Cat | null;
  patterns: Pattern[];
  letters: Letter[];
  history: HistoryEntry[];
}

function splitIntoBatches(items: UploadItem[]): UploadItem[][] {
  const batches: UploadItem[][] = [];
  for (let start = 0; start < items.length; start += MAX_BATCH_LENGTH) {
    batches.push(items.slice(start, start + MAX_BATCH_LENGTH));
  }
  return batches;
}

/**
 * Returns the records that `outbox` names, one array for each request. A request has one kind of
 * record, so a full group, which refuses new sessions, still accepts edits of the cat and patterns.
 * Sessions come last, in ascending order of `startedAt`.
 */
export function getUploadBatches(records: LocalRecords, outbox: Outbox): UploadItem[][] {
  const { cat, patterns, letters, history } = records;
  const queuedKeys = new Set(outbox.queue);
  const isPending = (key: string): boolean => outbox.fullUploadFrom !== null || queuedKeys.has(key);
  const firstStartedAt = outbox.fullUploadFrom ?? Infinity;

  return [
    cat && isPending(CAT_KEY) ? [{ cat }] : [],
    patterns.filter(({ id }) => isPending(id)).map((pattern) => ({ pattern })),
    letters.filter(({ weekStart }) => isPending(weekStart)).map((letter) => ({ letter })),
    history
      .filter(({ session }) => session.startedAt >= firstStartedAt || queuedKeys.has(session.id))
      .sort((left, right) => left.session.startedAt - right.session.startedAt),
  ].flatMap(splitIntoBatches);
}
