import { type FeelingCounts, formatSofterCount, getSofterPercent } from "./feelingCounts";

export interface WeekPoint {
  weekNumber: number;
  counts: FeelingCounts;
}

/** Returns the weeks that have answers, oldest first. */
export function getWeekPoints(byWeekNumber: Map<number, FeelingCounts>): WeekPoint[] {
  return Array.from(byWeekNumber, ([weekNumber, counts]) => ({ weekNumber, counts })).sort(
    (left, right) => left.weekNumber - right.weekNumber,
  );
}

function describeChange(point: WeekPoint, previous: WeekPoint): string {
  const previousPercent = getSofterPercent(previous.counts);
  const change = getSofterPercent(point.counts) - previousPercent;
  const weekCount = point.weekNumber - previous.weekNumber;
  const period = weekCount === 1 ? "the week before" : `${weekCount} weeks before`;
  if (change === 0) return `level with ${period}`;
  return `${change > 0 ? "up" : "down"} from ${previousPercent}% ${period}`;
}

/** "12 of 19, up from 55% the week before". */
export function describeWeek(point: WeekPoint, previous: WeekPoint | undefined): string {
  const change = previous ? describeChange(point, previous) : "in your first week of answers";
  return `${formatSofterCount(point.counts)}, ${change}`;
}
