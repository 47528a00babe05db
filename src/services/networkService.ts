export interface NetworkService {
  /** Resolves to `false` only if the device is known to have no connection. It never rejects. */
  isOnline(): Promise<boolean>;
  /** Calls `listener` each time that the device gains a connection. */
  onReconnect(listener: () => void): void;
}
