export interface ClockService {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
  /** Returns milliseconds on a clock that never jumps. */
  getMonotonicTime(): number;
  /** Returns the IANA name of the zone that `Date` uses. */
  getTimeZone(): string;
  /** Returns whether the device has moved to a zone that `Date` does not use yet. */
  isTimeZoneStale(): boolean;
  /** Makes `Date` use the device's zone. On a phone this restarts the JavaScript runtime. */
  reloadTimeZone(): Promise<void>;
  /** Calls `listener` at the start of each minute, while JavaScript timers run. */
  onMinute(listener: () => void): void;
}
