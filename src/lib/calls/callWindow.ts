/** A day is the timestamp of its local midnight. A window belongs to the day on which it starts. */

import { MINUTE_MS } from "@/src/constants/time";
import { shiftDay } from "@/src/lib/localTime";
import type { Schedule } from "@/src/lib/records/callSettings";

import { isOvernight } from "./schedule";

export interface TimeRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns when the clock shows `minuteOfDay` on `day`, or jumps over it for daylight saving. */
function getTimeOnDay(day: number, minuteOfDay: number): number {
  let time = new Date(day).setHours(0, minuteOfDay, 0, 0);
  if (getMinuteOfDay(time) === minuteOfDay) return time;

  const offsetAfterJump = new Date(time).getTimezoneOffset();
  while (new Date(time - MINUTE_MS).getTimezoneOffset() === offsetAfterJump) time -= MINUTE_MS;
  return time;
}

/** Returns the window that starts on `day`, or `null` if its weekday has no calls. */
export function getCallWindow(schedule: Schedule, day: number): TimeRange | null {
  if (!schedule.weekdays.includes(new Date(day).getDay())) return null;
  const endDay = isOvernight(schedule) ? shiftDay(day, 1) : day;
  return {
    start: getTimeOnDay(day, schedule.startMinute),
    end: getTimeOnDay(endDay, schedule.endMinute),
  };
}

/** Returns the day that `time` belongs to: the previous one while its window is still open. */
export function getCallDay(schedule: Schedule, time: number): number {
  const previousDay = shiftDay(time, -1);
  const previousWindow = getCallWindow(schedule, previousDay);
  return previousWindow && time < previousWindow.end ? previousDay : shiftDay(time, 0);
}

/** Returns the range of the times for which `getCallDay` returns `day`. */
export function getCallDayRange(schedule: Schedule, day: number): TimeRange {
  return {
    start: Math.max(day, getCallWindow(schedule, shiftDay(day, -1))?.end ?? 0),
    end: Math.max(shiftDay(day, 1), getCallWindow(schedule, day)?.end ?? 0),
  };
}

export function isInRange(time: number, { start, end }: TimeRange): boolean {
  return time >= start && time < end;
}
