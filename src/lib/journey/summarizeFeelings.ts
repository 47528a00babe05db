import { DAYS_PER_WEEK, HOUR_MS, HOURS_PER_DAY } from "@/src/constants/time";
import { getWallClockTime } from "@/src/lib/localTime";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";

import { getDayNumber, getWeekNumber } from "./calendar";
import { createFeelingCounts, type FeelingCounts } from "./feelingCounts";

export type JourneyRange = "lastSevenDays" | "allWeeks";

/** The maps have no key for a pattern, hour or week without answers. */
export interface FeelingSummary {
  /** Includes the sessions without a feeling, which count nowhere else. */
  sessionCount: number;
  total: FeelingCounts;
  byPatternId: Map<string, FeelingCounts>;
  byHour: Map<number, FeelingCounts>;
  byWeekNumber: Map<number, FeelingCounts>;
}

function getOrCreateCounts<Key>(countsByKey: Map<Key, FeelingCounts>, key: Key): FeelingCounts {
  let counts = countsByKey.get(key);
  if (!counts) {
    counts = createFeelingCounts();
    countsByKey.set(key, counts);
  }
  return counts;
}

/** Counts the entries from day number `firstDay` to `lastDay`, inclusive, in one pass. */
export function summarizeFeelings(
  history: HistoryEntry[],
  firstDay = -Infinity,
  lastDay = Infinity,
): FeelingSummary {
  const summary: FeelingSummary = {
    sessionCount: 0,
    total: createFeelingCounts(),
    byPatternId: new Map(),
    byHour: new Map(),
    byWeekNumber: new Map(),
  };
  for (const { session, feeling } of history) {
    const time = getWallClockTime(session);
    const day = getDayNumber(time);
    if (day < firstDay || day > lastDay) continue;
    summary.sessionCount++;
    if (!feeling) continue;

    const { value } = feeling;
    const hour = Math.floor(time / HOUR_MS) - day * HOURS_PER_DAY;
    summary.total[value]++;
    getOrCreateCounts(summary.byPatternId, session.patternId)[value]++;
    getOrCreateCounts(summary.byHour, hour)[value]++;
    getOrCreateCounts(summary.byWeekNumber, getWeekNumber(day))[value]++;
  }
  return summary;
}

/** `today` is a day number. Sessions dated after it, by a wrong clock, count in neither range. */
export function summarizeRange(
  history: HistoryEntry[],
  range: JourneyRange,
  today: number,
): FeelingSummary {
  const firstDay = range === "allWeeks" ? -Infinity : today - DAYS_PER_WEEK + 1;
  return summarizeFeelings(history, firstDay, today);
}
