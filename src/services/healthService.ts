/** The platform's health store. The app only writes to it. */
export interface HealthService {
  /** The name that users know the health store by. */
  storeName: string;
  isAvailable(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether writing is permitted. */
  requestPermission(): Promise<boolean>;
  /** `start` is in epoch milliseconds. It rejects if the entry was not written. */
  writeMindfulMinutes(start: number, minutes: number, sessionId: string): Promise<void>;
}
