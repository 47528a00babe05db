import type { HistoryEntry } from "@/src/lib/records/historyEntry";

import { BACKUP_FORMAT, BACKUP_VERSION, type BackupFile, type HistoryRow } from "./format";

const NON_ASCII_CODE_UNIT = /[\u0080-\uFFFF]/g;

interface BackupSource extends Pick<BackupFile, "cat" | "patterns" | "letters"> {
  history: HistoryEntry[];
}

function createHistoryRow({ session, feeling }: HistoryEntry): HistoryRow {
  return [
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
    feeling && [feeling.value, feeling.at, feeling.updatedAt],
  ];
}

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, "0")}`;
}

/** Returns ASCII JSON: its length is its size in bytes, and no code page can corrupt a name. */
export function serializeBackup(source: BackupSource, exportedAt: number): string {
  // `parseBackup` recognizes a truncated file by `format` being first and `history` being last.
  const file: BackupFile = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    cat: source.cat,
    patterns: source.patterns,
    letters: source.letters,
    history: source.history.map(createHistoryRow),
  };
  return JSON.stringify(file).replace(NON_ASCII_CODE_UNIT, escapeCodeUnit);
}
