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

export const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

export const backupFileSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  cat: v.nullable(catSchema),
  // A pattern with `builtIn: true` would be usable without Plus.
  patterns: v.array(
    v.pipe(
      patternSchema,
      v.check(({ builtIn }) => !builtIn, "Expected builtIn to be false"),
    ),
  ),
  letters: v.array(
    v.pipe(
      letterSchema,
      v.check(({ weekStart }) => isMonday(parseISO(weekStart)), "Expected a Monday as weekStart"),
    ),
  ),
  history: v.array(historyRowSchema),
});

export type BackupFile = v.InferOutput<typeof backupFileSchema>;
export type HistoryRow = v.InferOutput<typeof historyRowSchema>;
