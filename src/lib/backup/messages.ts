import { MAX_BACKUP_MEGABYTES } from "./format";
import type { BackupError } from "./parseBackup";

const CHOOSE_AGAIN = "Choose the file whose name starts with “purrtide-backup”.";
const COPY_AGAIN = "Try another copy, or export it again.";

const MESSAGES = {
  empty: `This file is empty. ${COPY_AGAIN}`,
  notBackup: `This file isn't a Purrtide backup. ${CHOOSE_AGAIN}`,
  truncated: `This backup is cut short, so it may not have finished copying. ${COPY_AGAIN}`,
  newerVersion: "This backup comes from a newer version of Purrtide. Update the app and try again.",
  tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, more than any Purrtide backup. ${CHOOSE_AGAIN}`,
  unreadable: "This file couldn't be read. If it's in cloud storage, download it and try again.",
};

const SECTION_NAMES: Record<string, string> = {
  version: "version",
  exportedAt: "date",
  cat: "cat",
  patterns: "pattern",
  letters: "letter",
  history: "session",
};

export function getBackupErrorMessage(error: BackupError): string {
  if (error.cause !== "damaged") return MESSAGES[error.cause];
  if (error.section === undefined) return `This backup is damaged. ${COPY_AGAIN}`;
  const name = SECTION_NAMES[error.section];
  const part = error.index === undefined ? `its ${name} data` : `${name} ${error.index + 1}`;
  return `This backup is damaged: ${part} can't be read. ${COPY_AGAIN}`;
}
