export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the temporary copy that the picker made, if it made one. Never the user's file. */
  release(): void;
}

/** `unknown`: the share sheet closed, and it does not report what the user chose. */
export type SaveOutcome = "saved" | "cancelled" | "unknown";

export interface BackupFileService {
  /** Lets the user choose where the file goes, and keeps no copy of it. */
  saveFile(fileName: string, text: string): Promise<SaveOutcome>;
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
