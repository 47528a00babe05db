import type { ClockService } from "@/src/services/clockService";

const OFFSET_KEY = "purrtide-dev-clock-offset";

export interface DevClock extends ClockService {
  /** Sets the app's time. It keeps running from there. */
  setTime(time: number): void;
  /** Returns to the system's time. */
  reset(): void;
}

export function createDevClock(systemClock: ClockService): DevClock {
  const listeners: (() => void)[] = [];
  // A browser keeps the offset across reloads, so that stored calls and sessions stay in the past.
  let offsetMs = Number(globalThis.localStorage?.getItem(OFFSET_KEY) ?? 0);

  function setOffset(newOffsetMs: number): void {
    offsetMs = newOffsetMs;
    globalThis.localStorage?.setItem(OFFSET_KEY, String(offsetMs));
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
