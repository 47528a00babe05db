export type BackupFileService = object;
