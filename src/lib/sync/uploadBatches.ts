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

/**
 * Returns the records that `outbox` names, one array for each request. The cat has a request of its
 * own, which a full group still accepts. Sessions come last, in ascending order of `startedAt`.
 */
export function getUploadBatches(records: LocalRecords, outbox: Outbox): UploadItem[][] {
  const queuedKeys = new Set(outbox.queue);
  const isPending = (key: string): boolean => outbox.fullUploadFrom !== null || queuedKeys.has(key);
  const firstStartedAt = outbox.fullUploadFrom ?? Infinity;

  const items: UploadItem[] = [
    ...records.patterns.filter(({ id }) => isPending(id)).map((pattern) => ({ pattern })),
    ...records.letters
      .filter(({ weekStart }) => isPending(weekStart))
      .map((letter) => ({ letter })),
    ...records.history
      .filter(({ session }) => session.startedAt >= firstStartedAt || queuedKeys.has(session.id))
      .sort((left, right) => left.session.startedAt - right.session.startedAt),
  ];

  const { cat } = records;
  const batches: UploadItem[][] = cat && isPending(CAT_KEY) ? [[{ cat }]] : [];
  for (let start = 0; start < items.length; start += MAX_BATCH_LENGTH) {
    batches.push(items.slice(start, start + MAX_BATCH_LENGTH));
  }
  return batches;
}
