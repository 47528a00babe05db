import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import type { ClockService } from "@/src/services/clockService";
import { createSystemClock } from "@/src/services/common/clockService";

function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

/** Hermes caches the zone's offset for the lifetime of the runtime. */
export function createClockService(): ClockService {
  const launchTimeZone = getDeviceTimeZone();
  return {
    ...createSystemClock(),
    getTimeZone: () => launchTimeZone,
    isTimeZoneStale: () => getDeviceTimeZone() !== launchTimeZone,
    reloadTimeZone: () => reloadAppAsync("The time zone changed"),
  };
}
