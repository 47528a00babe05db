/** The backup file's format, which docs/backup.md describes. */
import { isMonday } from "date-fns/isMonday";
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";

import { catSchema } from "@/src/lib/records/cat";
import { feelingSchema } from "@/src/lib/records/feeling";
import { timestampSchema } from "@/src/lib/records/fields";
import { letterSchema } from "@/src/lib/records/letter";
import { patternSchema } from "@/src/lib/records/pattern";
import { sessionSchema } from "@/src/lib/records/session";
import { getByteLength, MAX_STORED_VALUE_BYTES } from "@/src/lib/storageLimit";

export const BACKUP_FORMAT = "purrtide-backup";
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const session = sessionSchema.entries;
const feeling = feelingSchema.entries;

/** A session is an array because, as objects, 125,000 sessions would exceed `MAX_BACKUP_BYTES`. */
const historyRowSchema = v.strictTuple([
  session.id,
  session.kind,
  session.quickPreset,
  session.patternId,
  session.startedAt,
  session.utcOffsetMinutes,
  session.durationSec,
  session.completed,
  session.source,
  session.updatedAt,
  v.nullable(v.strictTuple([feeling.value, feeling.at, feeling.updatedAt])),
]);

/** A pattern with `builtIn: true` would be usable without Plus. */
const customPatternSchema = v.pipe(
  patternSchema,
  v.check(({ builtIn }) => !builtIn, "Expected builtIn to be false"),
);

const weeklyLetterSchema = v.pipe(
  letterSchema,
  v.check(({ weekStart }) => isMonday(parseISO(weekStart)), "Expected a Monday as weekStart"),
);

/** Each list is stored as one value, together with the device's own records. */
const MAX_LIST_BYTES = MAX_STORED_VALUE_BYTES / 2;

function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(itemSchema),
    v.check(
      (items) => getByteLength(JSON.stringify(items)) <= MAX_LIST_BYTES,
      `Expected at most ${MAX_LIST_BYTES} bytes`,
    ),
  );
}

export const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

export const backupFileSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  cat: v.nullable(catSchema),
  patterns: createListSchema(customPatternSchema),
  letters: createListSchema(weeklyLetterSchema),
  history: v.array(historyRowSchema),
});

export type BackupFile = v.InferOutput<typeof backupFileSchema>;
export type HistoryRow = v.InferOutput<typeof historyRowSchema>;
