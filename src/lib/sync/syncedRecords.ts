import * as v from "valibot";

import { catSchema } from "@/src/lib/records/cat";
import { feelingSchema } from "@/src/lib/records/feeling";
import { letterSchema } from "@/src/lib/records/letter";
import { patternSchema } from "@/src/lib/records/pattern";
import type { RecordSet } from "@/src/lib/records/recordSet";
import { type Session, sessionSchema } from "@/src/lib/records/session";

import type { UploadItem } from "./uploadBatches";

type SyncedSession = Omit<Session, "callId" | "savedToHealth">;

/** A `RecordSet` as the server stores it, without device-only fields. */
type SyncedRecordSet = Omit<RecordSet, "sessions"> & { sessions: SyncedSession[] };

function omitDeviceFields({ callId, savedToHealth, ...syncedSession }: Session): SyncedSession {
  return syncedSession;
}

export function createSyncedRecordSet(items: UploadItem[]): SyncedRecordSet {
  const records: SyncedRecordSet = {
    cat: null,
    patterns: [],
    sessions: [],
    feelings: [],
    letters: [],
  };
  for (const item of items) {
    if ("cat" in item) records.cat = item.cat;
    else if ("pattern" in item) records.patterns.push(item.pattern);
    else if ("letter" in item) records.letters.push(item.letter);
    else {
      records.sessions.push(omitDeviceFields(item.session));
      if (item.feeling) records.feelings.push(item.feeling);
    }
  }
  return records;
}

/**
 * Validates each pulled record on its own. One that this version cannot store, such as a cat of a
 * breed from a later version, is skipped, because it would make each write to storage fail.
 */
export function parseSyncedRecordSet(pulled: SyncedRecordSet): {
  records: RecordSet;
  skippedCount: number;
} {
  let skippedCount = 0;

  function parseEach<Item>(schema: v.GenericSchema<Item>, inputs: unknown[]): Item[] {
    const items: Item[] = [];
    for (const input of inputs) {
      const result = v.safeParse(schema, input);
      if (result.success) items.push(result.output);
      else skippedCount++;
    }
    return items;
  }

  const records: RecordSet = {
    cat: parseEach(v.nullable(catSchema), [pulled.cat])[0] ?? null,
    patterns: parseEach(patternSchema, pulled.patterns),
    sessions: parseEach(
      sessionSchema,
      pulled.sessions.map((session) => ({ ...session, callId: null, savedToHealth: false })),
    ),
    feelings: parseEach(feelingSchema, pulled.feelings),
    letters: parseEach(letterSchema, pulled.letters),
  };
  return { records, skippedCount };
}

export function isRecordSetEmpty({ cat, ...lists }: RecordSet): boolean {
  return cat === null && Object.values(lists).every((list) => list.length === 0);
}
