import type { BackupFileService } from "@/src/services/backupFileService";

export function createBackupFileService(): BackupFileService {
  return {};
}
