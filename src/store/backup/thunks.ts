import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from "@/src/lib/backup/format";
import { type Backup, type BackupResult, parseBackup } from "@/src/lib/backup/parseBackup";
import { serializeBackup } from "@/src/lib/backup/serializeBackup";
import { formatCount } from "@/src/lib/formatters";
import { getDateKey } from "@/src/lib/localTime";
import type { Cat } from "@/src/lib/records/cat";
import { getNextUpdatedAt } from "@/src/lib/records/mergeRecords";
import type { PickedFile } from "@/src/services/backupFileService";
import { dataErased, recordsMerged } from "@/src/store/actions";
import { flushStorage } from "@/src/store/persistence/thunks";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk, RootState } from "@/src/store/types";

/** Which cat stays if the backup's and this device's are different cats. */
export type CatChoice = "backup" | "local";

export function exportBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { backupFile, clock } }) => {
    const { cat, patterns, letters, history } = getState();
    const now = clock.getTime();
    const text = serializeBackup({ cat, patterns, letters: letters.items, history }, now);
    if (text.length > MAX_BACKUP_BYTES) {
      dispatch(toastShown(`Your history is over ${MAX_BACKUP_MEGABYTES} MB, too much to back up.`));
      return;
    }
    try {
      const outcome = await backupFile.saveFile(`purrtide-backup-${getDateKey(now)}.json`, text);
      if (outcome === "saved") dispatch(toastShown("Backup exported."));
    } catch {
      dispatch(toastShown("The backup couldn't be saved. Check your free space and try again."));
    }
  };
}

/** Lets the user pick a file and validates it. It changes no state, and `null` means cancelled. */
export function pickBackup(): AppThunk<Promise<BackupResult | null>> {
  return async (_dispatch, _getState, { services: { backupFile } }) => {
    let file: PickedFile | null = null;
    try {
      file = await backupFile.pickFile();
      if (!file) return null;
      if (file.sizeBytes > MAX_BACKUP_BYTES) return { error: { cause: "tooLarge" } };
      return parseBackup(await file.readText());
    } catch {
      return { error: { cause: "unreadable" } };
    } finally {
      file?.release();
    }
  };
}

function getCatToMerge(
  backupCat: Cat | null,
  localCat: Cat | null,
  catChoice: CatChoice,
  now: number,
): Cat | null {
  if (!backupCat || !localCat || backupCat.id === localCat.id) return backupCat;
  if (catChoice === "local") return null;
  // The choice is an edit, so it has to win here and on each linked device.
  const updatedAt = Math.max(backupCat.updatedAt, getNextUpdatedAt(localCat, now));
  return { ...backupCat, updatedAt };
}

function describeImport(before: RootState, after: RootState): string {
  const addedCount = after.history.length - before.history.length;
  if (addedCount > 0) return `Backup imported. ${formatCount(addedCount, "session")} added.`;
  const hasChanged =
    after.cat !== before.cat ||
    after.history !== before.history ||
    after.patterns !== before.patterns ||
    after.letters !== before.letters;
  return hasChanged ? "Backup imported." : "Everything in this backup is already here.";
}

/** Merges `backup` in one action, so that no state holds a part of it. */
export function importBackup({ records }: Backup, catChoice: CatChoice): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const stateBefore = getState();
    const cat = getCatToMerge(records.cat, stateBefore.cat, catChoice, clock.getTime());
    dispatch(recordsMerged({ records: { ...records, cat }, origin: "backup" }));
    const message = describeImport(stateBefore, getState());
    // After a failed write, the storage banner reports that the import is not saved yet.
    const isStored = await dispatch(flushStorage());
    if (isStored) dispatch(toastShown(message));
  };
}

export function eraseData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(dataErased());
    const isStored = await dispatch(flushStorage());
    if (isStored) dispatch(toastShown("Everything on this device is erased."));
  };
}
