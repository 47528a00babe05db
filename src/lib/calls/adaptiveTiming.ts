import { DAY_MS, MINUTES_PER_DAY } from "@/src/constants/time";
import type { Call } from "@/src/lib/records/call";

import { isInRange } from "./callWindow";

const LOOKBACK_MS = 14 * DAY_MS;
const SEARCH_RADIUS_MINUTES = 60;
const MAX_SHIFT_MINUTES = 30;

interface AdaptiveShift {
  shiftMinutes: number;
  usualAnswerMinute: number;
}

/**
 * Returns the local minute of day of each answer in the 14 days before `day`. An answer on `day`
 * itself would pull the next call toward the one just answered, and the two would stay paired.
 */
export function getRecentAnswerMinutes(calls: readonly Call[], day: number): number[] {
  const lookback = { start: day - LOOKBACK_MS, end: day };
  return calls.flatMap(({ answeredAt, answeredMinute }) =>
    answeredAt !== null && answeredMinute !== null && isInRange(answeredAt, lookback)
      ? [answeredMinute]
      : [],
  );
}

/** Returns the signed distance between two minutes of day, across midnight where that is shorter. */
function getMinuteDistance(fromMinute: number, toMinute: number): number {
  const halfDay = MINUTES_PER_DAY / 2;
  return ((toMinute - fromMinute + MINUTES_PER_DAY + halfDay) % MINUTES_PER_DAY) - halfDay;
}

function getMedian(values: number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const lower = sortedValues[Math.floor((values.length - 1) / 2)];
  const upper = sortedValues[Math.floor(values.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** Returns the shift of the slot at `baseMinute`, or `null` if no answer is near it. */
export function getAdaptiveShift(
  baseMinute: number,
  answerMinutes: readonly number[],
): AdaptiveShift | null {
  const median = getMedian(
    answerMinutes
      .map((answerMinute) => getMinuteDistance(baseMinute, answerMinute))
      .filter((distance) => Math.abs(distance) <= SEARCH_RADIUS_MINUTES),
  );
  if (median === null) return null;

  const distance = Math.round(median);
  return {
    shiftMinutes: Math.max(-MAX_SHIFT_MINUTES, Math.min(MAX_SHIFT_MINUTES, distance)),
    usualAnswerMinute: (baseMinute + distance + MINUTES_PER_DAY) % MINUTES_PER_DAY,
  };
}
