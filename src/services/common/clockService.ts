import { MINUTE_MS } from "@/src/constants/time";
import type { ClockService } from "@/src/services/clockService";

function callEachMinute(listener: () => void): void {
  setTimeout(
    () => {
      callEachMinute(listener);
      listener();
    },
    MINUTE_MS - (Date.now() % MINUTE_MS),
  );
}

/** Creates the clock of a runtime whose `Date` follows the device's zone. */
export function createSystemClock(): ClockService {
  return {
    getTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    isTimeZoneStale: () => false,
    reloadTimeZone: async () => {},
    onMinute: callEachMinute,
  };
}
