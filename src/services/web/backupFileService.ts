import { MINUTE_MS } from "@/src/constants/time";
import type { BackupFileService, PickedFile, SaveOutcome } from "@/src/services/backupFileService";

async function saveFile(fileName: string, text: string): Promise<SaveOutcome> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  link.download = fileName;
  link.click();
  // Safari starts the download asynchronously, and it fails if the URL is already revoked.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return "saved";
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = ".json,application/json";
  input.hidden = true;
  // Safari can garbage-collect a detached input while its picker is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  return file ? { sizeBytes: file.size, readText: () => file.text(), release() {} } : null;
}

export function createBackupFileService(): BackupFileService {
  return { saveFile, pickFile };
}
