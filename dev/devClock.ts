import type { ClockService } from "@/src/services/clockService";

export interface DevClock extends ClockService {
  /** Sets the app's time. It keeps running from there. */
  setTime(time: number): void;
  /** Returns to the system's time. */
  reset(): void;
}

export function createDevClock(systemClock: ClockService): DevClock {
  const listeners: (() => void)[] = [];
  let offsetMs = 0;

  function setOffset(newOffsetMs: number): void {
    offsetMs = newOffsetMs;
    for (const listener of listeners) listener();
  }

  return {
    ...systemClock,
    getTime: () => systemClock.getTime() + offsetMs,
    onMinute(listener) {
      listeners.push(listener);
      systemClock.onMinute(listener);
    },
    setTime: (time) => setOffset(time - systemClock.getTime()),
    reset: () => setOffset(0),
  };
}
