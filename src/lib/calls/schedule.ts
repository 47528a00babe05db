import { MINUTES_PER_DAY } from "@/src/constants/time";
import { formatCount } from "@/src/lib/formatters";
import type { Schedule } from "@/src/lib/records/callSettings";

export const MIN_GAP_MINUTES = 20;

/** In display order. `index` is the value in `Schedule.weekdays`. */
export const WEEKDAYS = [
  { index: 1, name: "Monday" },
  { index: 2, name: "Tuesday" },
  { index: 3, name: "Wednesday" },
  { index: 4, name: "Thursday" },
  { index: 5, name: "Friday" },
  { index: 6, name: "Saturday" },
  { index: 0, name: "Sunday" },
] as const;

const WEEKDAY_SET_PHRASES: Record<string, string> = {
  "1234560": "every day",
  "12345": "on weekdays",
  "60": "at weekends",
};

export function isOvernight({ startMinute, endMinute }: Schedule): boolean {
  return endMinute < startMinute;
}

function getWindowMinutes({ startMinute, endMinute }: Schedule): number {
  return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the reason, in the user's words, why `schedule` cannot be used, or `null`. */
export function getScheduleError(schedule: Schedule): string | null {
  const fittingCount = Math.floor(getWindowMinutes(schedule) / MIN_GAP_MINUTES);
  if (fittingCount === 0) {
    return `No call fits in these hours. Leave at least ${MIN_GAP_MINUTES} minutes between the start and the end.`;
  }
  if (fittingCount < schedule.perDay) {
    const fitting = formatCount(fittingCount, "call fits", "calls fit");
    return `Calls stay ${MIN_GAP_MINUTES} minutes apart, so only ${fitting} in these hours. Choose fewer calls or longer hours.`;
  }
  return schedule.weekdays.length === 0 ? "Choose at least one day." : null;
}

function describeFrequency(schedule: Schedule): string {
  if (schedule.perDay === 1) return "Once a day";
  const spacingMinutes = getWindowMinutes(schedule) / schedule.perDay;
  if (spacingMinutes < 55) return `About every ${Math.round(spacingMinutes / 5) * 5} minutes`;
  if (spacingMinutes < 75) return "About every hour";
  if (spacingMinutes < 105) return "About every hour and a half";
  return `About every ${Math.round(spacingMinutes / 60)} hours`;
}

function describeWeekdays(weekdays: number[]): string {
  const days = WEEKDAYS.filter(({ index }) => weekdays.includes(index));
  const phrase = WEEKDAY_SET_PHRASES[days.map(({ index }) => index).join("")];
  if (phrase) return phrase;
  const names = days.map(({ name }) => `${name}s`);
  const lastName = names.pop();
  return names.length > 0 ? `on ${names.join(", ")} and ${lastName}` : `on ${lastName}`;
}

/** Returns a sentence such as "About every 2 hours, on weekdays." for a valid `schedule`. */
export function describeSchedule(schedule: Schedule): string {
  const sentence = `${describeFrequency(schedule)}, ${describeWeekdays(schedule.weekdays)}.`;
  return isOvernight(schedule) ? `${sentence} The hours run past midnight.` : sentence;
}
