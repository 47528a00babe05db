import * as v from "valibot";

import { timestampSchema } from "@/src/lib/records/fields";

/** About 20 kB. A longer queue is replaced by a full upload, which takes no space. */
const MAX_QUEUE_LENGTH = 500;

export const CAT_KEY = "cat";

/** Which records the server has yet to acknowledge. The records themselves stay in their slices. */
export const outboxSchema = v.object({
  /**
   * One key for each edit: `CAT_KEY`, a pattern's or session's `id`, or a letter's `weekStart`.
   * An edit during a request appends its key again, so the response does not acknowledge it.
   */
  queue: v.array(v.string()),
  /** While all records are being uploaded, the `startedAt` from which sessions remain. */
  fullUploadFrom: v.nullable(timestampSchema),
  /** Counts full uploads. A response to a request from an earlier one acknowledges nothing. */
  generation: v.number(),
});

export type Outbox = v.InferOutput<typeof outboxSchema>;

export function startFullUpload(outbox?: Outbox): Outbox {
  return { queue: [], fullUploadFrom: 0, generation: (outbox?.generation ?? 0) + 1 };
}

export function enqueueKeys(outbox: Outbox, keys: string[]): Outbox {
  const queue = [...outbox.queue, ...keys];
  return queue.length > MAX_QUEUE_LENGTH ? startFullUpload(outbox) : { ...outbox, queue };
}

/** Records that the upload of `sentOutbox` has reached the session that started at `startedAt`. */
export function advanceFullUpload(outbox: Outbox, sentOutbox: Outbox, startedAt: number): Outbox {
  if (outbox.generation !== sentOutbox.generation || outbox.fullUploadFrom === null) return outbox;
  return { ...outbox, fullUploadFrom: Math.max(outbox.fullUploadFrom, startedAt) };
}

/** Removes what `sentOutbox` held, and keeps what was added since. */
export function acknowledgeUpload(outbox: Outbox, sentOutbox: Outbox): Outbox {
  if (outbox.generation !== sentOutbox.generation) return outbox;
  return { ...outbox, queue: outbox.queue.slice(sentOutbox.queue.length), fullUploadFrom: null };
}

export function isOutboxEmpty({ queue, fullUploadFrom }: Outbox): boolean {
  return queue.length === 0 && fullUploadFrom === null;
}

export function hasOutboxGrown(previous: Outbox, current: Outbox): boolean {
  return current.generation !== previous.generation || current.queue.length > previous.queue.length;
}
