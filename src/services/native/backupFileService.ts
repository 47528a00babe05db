import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { BackupFileService, PickedFile, SaveOutcome } from "@/src/services/backupFileService";

const MIME_TYPE = "application/json";

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "backup-export");
}

function deleteTemporaryEntry(entry: Directory | File): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The system purges temporary directories, so a failure here must not fail the caller.
  }
}

async function shareFile(fileName: string, text: string): Promise<SaveOutcome> {
  const directory = getExportDirectory();
  try {
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: "public.json" });
    return "unknown";
  } finally {
    deleteTemporaryEntry(directory);
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // The error's `code` is derived from a class name, which R8 can rename in a release build.
    if (error instanceof Error && error.message.includes("cancelled")) return null;
    throw error;
  }
}

async function saveToPickedDirectory(fileName: string, text: string): Promise<SaveOutcome> {
  const directory = await pickDirectory();
  if (!directory) return "cancelled";
  // If `fileName` exists, the document provider creates the file under a numbered name.
  const file = directory.createFile(fileName, MIME_TYPE);
  try {
    file.write(text);
  } catch (error) {
    file.delete();
    throw error;
  }
  return "saved";
}

async function pickFile(): Promise<PickedFile | null> {
  // There is no MIME filter, because mail and messaging apps store JSON under other types.
  const { result: file } = await File.pickFileAsync();
  if (!file) return null;
  return {
    sizeBytes: file.size,
    readText: () => file.text(),
    release() {
      // iOS returns a temporary copy, and Android returns the user's own document.
      if (Platform.OS === "ios") deleteTemporaryEntry(file);
    },
  };
}

export function createBackupFileService(): BackupFileService {
  // The process may have ended while the share sheet was open.
  deleteTemporaryEntry(getExportDirectory());
  return {
    // An Android share target can read the file after the sheet has closed, so a shared copy could
    // never be deleted safely.
    saveFile: Platform.OS === "ios" ? shareFile : saveToPickedDirectory,
    pickFile,
  };
}
