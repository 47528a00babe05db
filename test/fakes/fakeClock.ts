import type { ClockService } from "@/src/services/clockService";
import { TEST_START_TIME } from "@/test/fixtures";

export type FakeClock = ReturnType<typeof createFakeClock>;

/** A clock that moves only when the test moves it. */
export function createFakeClock(startTime = TEST_START_TIME) {
  const listeners: (() => void)[] = [];
  let time = startTime;

  const service: ClockService = {
    getTime: () => time,
    getMonotonicTime: () => time - startTime,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    isTimeZoneStale: () => false,
    reloadTimeZone: async () => {},
    onMinute: (listener) => void listeners.push(listener),
  };

  /** With `areTimersFrozen`, no listener is called, as on a locked phone. */
  function setTime(newTime: number | string, { areTimersFrozen = false } = {}) {
    time = new Date(newTime).getTime();
    if (!areTimersFrozen) listeners.forEach((listener) => listener());
  }

  return {
    ...service,
    setTime,
    advance: (durationMs: number, options?: { areTimersFrozen: boolean }) =>
      setTime(time + durationMs, options),
  };
}
