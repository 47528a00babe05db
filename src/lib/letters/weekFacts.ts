import { DAYS_PER_WEEK } from "@/src/constants/time";
import { getDayNumber, getMondayNumber } from "@/src/lib/journey/calendar";
import { type FeelingSummary, summarizeFeelings } from "@/src/lib/journey/summarizeFeelings";
import { getWallClockTime } from "@/src/lib/localTime";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";

export interface WeekFacts extends FeelingSummary {
  /** Index 0 is Monday. */
  sessionCountsByWeekday: number[];
  windDownCount: number;
}

export function getWeekFacts(weekNumber: number, entries: HistoryEntry[]): WeekFacts {
  const monday = getMondayNumber(weekNumber);
  const sessionCountsByWeekday = new Array<number>(DAYS_PER_WEEK).fill(0);
  let windDownCount = 0;
  for (const { session } of entries) {
    const weekdayIndex = getDayNumber(getWallClockTime(session)) - monday;
    sessionCountsByWeekday[weekdayIndex] = (sessionCountsByWeekday[weekdayIndex] ?? 0) + 1;
    if (session.kind === "windDown") windDownCount++;
  }
  return { ...summarizeFeelings(entries), sessionCountsByWeekday, windDownCount };
}
