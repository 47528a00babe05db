export type StorageEntry = [key: string, value: string];

/** The device's durable key-value storage. Each method rejects on failure. */
export interface StorageService {
  readEntries(): Promise<StorageEntry[]>;
  /** After a failure, no entry that follows the failed one is stored. */
  writeEntries(entries: StorageEntry[]): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
  /** Asks the platform never to evict the data. It can show a prompt. */
  requestPersistence(): void;
}
