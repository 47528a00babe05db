import { getLocalDayNumber, getMondayTime, getWeekNumber } from "@/src/lib/journey/calendar";

const DUE_HOUR = 8;

/** Returns the time from which the letter about `weekNumber` exists: the next Monday at 08:00. */
function getDueTime(weekNumber: number): number {
  return getMondayTime(weekNumber + 1, DUE_HOUR);
}

/** Returns the number of the latest week whose letter is due at `now`. */
export function getLastDueWeek(now: number): number {
  const previousWeek = getWeekNumber(getLocalDayNumber(now)) - 1;
  return now >= getDueTime(previousWeek) ? previousWeek : previousWeek - 1;
}

/** Returns when the first letter is due for a cat created at `catCreatedAt`. It is after `now`. */
export function getFirstLetterTime(catCreatedAt: number, now: number): number {
  const firstWeek = getWeekNumber(getLocalDayNumber(catCreatedAt));
  return getDueTime(Math.max(firstWeek, getLastDueWeek(now) + 1));
}
