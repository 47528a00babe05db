import * as v from "valibot";

import type { RecordSet } from "@/src/lib/records/recordSet";

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupFile,
  backupFileSchema,
  headerSchema,
} from "./format";

const FILE_START = `{"format":"${BACKUP_FORMAT}"`;
/** An edited file with a trailing comma is invalid but complete. */
const FILE_END = /\],?\}$/;
/** The number of characters at each end of a file that are compared with the two above. */
const SAMPLE_LENGTH = 200;
const WHITESPACE = /\s/g;

export interface Backup {
  exportedAt: number;
  records: RecordSet;
}

export type BackupError =
  | { cause: "empty" | "notBackup" | "truncated" | "newerVersion" | "tooLarge" | "unreadable" }
  /** `section` and `index` locate the first invalid value. Both are absent for invalid JSON. */
  | { cause: "damaged"; section?: string; index?: number };

export type BackupResult =
  { backup: Backup; error?: never } | { backup?: never; error: BackupError };

function getSyntaxErrorCause(json: string): BackupError["cause"] {
  if (json === "") return "empty";
  const start = json.slice(0, SAMPLE_LENGTH).replace(WHITESPACE, "").slice(0, FILE_START.length);
  if (!FILE_START.startsWith(start)) return "notBackup";
  const end = json.slice(-SAMPLE_LENGTH).replace(WHITESPACE, "");
  return FILE_END.test(end) ? "damaged" : "truncated";
}

function createDamageError({ path }: v.BaseIssue<unknown>): BackupError {
  const index = path?.[1]?.key;
  return {
    cause: "damaged",
    section: String(path?.[0].key),
    index: typeof index === "number" ? index : undefined,
  };
}

function createRecords({ cat, patterns, letters, history }: BackupFile): RecordSet {
  const records: RecordSet = { cat, patterns, letters, sessions: [], feelings: [] };
  for (const row of history) {
    const [
      id,
      kind,
      quickPreset,
      patternId,
      startedAt,
      utcOffsetMinutes,
      durationSec,
      completed,
      source,
      updatedAt,
      feeling,
    ] = row;
    records.sessions.push({
      id,
      kind,
      quickPreset,
      patternId,
      startedAt,
      utcOffsetMinutes,
      durationSec,
      completed,
      source,
      callId: null,
      savedToHealth: false,
      updatedAt,
    });
    if (feeling) {
      const [value, at, feelingUpdatedAt] = feeling;
      records.feelings.push({ sessionId: id, value, at, updatedAt: feelingUpdatedAt });
    }
  }
  return records;
}

/** Validates the whole of `text`, and returns either all of its records or the first error. */
export function parseBackup(text: string): BackupResult {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  let input: unknown;
  try {
    input = JSON.parse(json);
  } catch {
    return { error: { cause: getSyntaxErrorCause(json) } };
  }

  if (!v.is(headerSchema, input)) return { error: { cause: "notBackup" } };
  if (typeof input.version === "number" && input.version > BACKUP_VERSION) {
    return { error: { cause: "newerVersion" } };
  }
  const result = v.safeParse(backupFileSchema, input, { abortEarly: true });
  if (!result.success) return { error: createDamageError(result.issues[0]) };
  return {
    backup: { exportedAt: result.output.exportedAt, records: createRecords(result.output) },
  };
}
