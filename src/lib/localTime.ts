import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { startOfDay } from "date-fns/startOfDay";

import { MINUTE_MS } from "@/src/constants/time";
import type { Session } from "@/src/lib/records/session";

/** Returns the device's calendar date at `timestamp`, as `YYYY-MM-DD`. */
export function getDateKey(timestamp: number | Date): string {
  return lightFormat(timestamp, "yyyy-MM-dd");
}

/** Returns the local midnight `dayCount` days after the date of `timestamp`. */
export function shiftDay(timestamp: number, dayCount: number): number {
  return startOfDay(addDays(timestamp, dayCount)).getTime();
}

/** Returns the device's offset at `timestamp`, in minutes east of UTC. */
export function getUtcOffsetMinutes(timestamp: number): number {
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** Returns a timestamp whose UTC fields equal the wall clock where the session took place. */
export function getWallClockTime(session: Pick<Session, "startedAt" | "utcOffsetMinutes">): number {
  return session.startedAt + session.utcOffsetMinutes * MINUTE_MS;
}
