import type { BackupFileService } from "@/src/services/backupFileService";

export function createFakeBackupFile(): BackupFileService {
  return {};
}
