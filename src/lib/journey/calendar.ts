/**
 * Days and weeks as integers counted from the Unix epoch, on the wall clock. They are independent
 * of locale and of the device's zone, and a long history needs no `Date` to be grouped by them.
 */
import { DAY_MS, DAYS_PER_WEEK, MINUTE_MS } from "@/src/constants/time";
import { getUtcOffsetMinutes } from "@/src/lib/localTime";

/** Day 0, 1970-01-01, is 3 days after a Monday. */
const EPOCH_WEEKDAY_INDEX = 3;

export function getDayNumber(wallClockTime: number): number {
  return Math.floor(wallClockTime / DAY_MS);
}

/** Returns the number of the device's calendar date at `timestamp`. */
export function getLocalDayNumber(timestamp: number): number {
  return getDayNumber(timestamp + getUtcOffsetMinutes(timestamp) * MINUTE_MS);
}

/** Weeks run from Monday to Sunday. */
export function getWeekNumber(dayNumber: number): number {
  return Math.floor((dayNumber + EPOCH_WEEKDAY_INDEX) / DAYS_PER_WEEK);
}

export function getMondayNumber(weekNumber: number): number {
  return weekNumber * DAYS_PER_WEEK - EPOCH_WEEKDAY_INDEX;
}

/** Returns the week's Monday as `YYYY-MM-DD`. */
export function getWeekStart(weekNumber: number): string {
  return new Date(getMondayNumber(weekNumber) * DAY_MS).toISOString().slice(0, 10);
}

export function parseWeekStart(weekStart: string): number {
  return getWeekNumber(getDayNumber(Date.parse(weekStart)));
}

/** Returns the timestamp of `hour` on the week's Monday, in the device's zone. */
export function getMondayTime(weekNumber: number, hour = 12): number {
  return new Date(1970, 0, 1 + getMondayNumber(weekNumber), hour).getTime();
}
