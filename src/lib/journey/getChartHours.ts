import { HOURS_PER_DAY } from "@/src/constants/time";

const MIN_HOUR_COUNT = 9;

/** The chart's day starts at 04:00, so that a session after midnight follows the evening. */
const FIRST_HOUR = 4;

/** Returns the consecutive hours of the hour chart: all of `answeredHours`, and at least 9. */
export function getChartHours(answeredHours: number[]): number[] {
  if (answeredHours.length === 0) return [];
  const offsets = answeredHours.map((hour) => (hour - FIRST_HOUR + HOURS_PER_DAY) % HOURS_PER_DAY);
  const firstOffset = Math.min(...offsets);
  const span = Math.max(...offsets) - firstOffset + 1;
  const length = Math.max(span, MIN_HOUR_COUNT);
  const firstHour = FIRST_HOUR + firstOffset - Math.floor((length - span) / 2);
  return Array.from({ length }, (_, index) => (firstHour + index + HOURS_PER_DAY) % HOURS_PER_DAY);
}
