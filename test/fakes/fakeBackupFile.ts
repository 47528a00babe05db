import type { BackupFileService, PickedFile } from "@/src/services/backupFileService";

export function createFakeBackupFile() {
  const savedFiles: { fileName: string; text: string }[] = [];
  let pickedFile: PickedFile | null = null;
  const service: BackupFileService = {
    async saveFile(fileName, text) {
      savedFiles.push({ fileName, text });
      return "saved";
    },
    pickFile: async () => pickedFile,
  };
  return {
    ...service,
    savedFiles,
    /** Sets the file that the picker returns. Until then, the user cancels the picker. */
    setPickedFile(text: string, overrides: Partial<PickedFile> = {}) {
      const sizeBytes = Buffer.byteLength(text);
      pickedFile = { sizeBytes, readText: async () => text, release() {}, ...overrides };
    },
  };
}
