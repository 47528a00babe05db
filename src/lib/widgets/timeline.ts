import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { DAYS_PER_WEEK } from "@/src/constants/time";
import type { Formatters } from "@/src/lib/formatters";
import { shiftDay } from "@/src/lib/localTime";

import type { TimelineEntry } from "./types";

/** WidgetKit renders every entry in advance, within a small memory limit. */
const MAX_ENTRY_COUNT = 32;

/** True at any time, so it also ends the timeline. */
const NO_CALL_CAPTION = "Here whenever you like";

function describeNextCall(callTime: number, now: number, formatters: Formatters): string {
  const dayCount = differenceInCalendarDays(callTime, now);
  const time = formatters.formatTime(callTime);
  if (dayCount === 0) return `Next call at ${time}`;
  if (dayCount === 1) return `Next call tomorrow at ${time}`;
  if (dayCount < DAYS_PER_WEEK) return `Next call ${formatters.formatWeekday(callTime)} at ${time}`;
  return `Next call ${formatters.formatShortDate(callTime)} at ${time}`;
}

/** Returns an entry for `now` and for each later call and midnight, at which the caption changes. */
export function createTimeline(
  callTimes: number[],
  now: number,
  formatters: Formatters,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let startsAt = now;

  for (const callTime of [...callTimes].sort((left, right) => left - right)) {
    while (startsAt < callTime && entries.length < MAX_ENTRY_COUNT - 1) {
      entries.push({ startsAt, caption: describeNextCall(callTime, startsAt, formatters) });
      const nextMidnight = shiftDay(startsAt, 1);
      startsAt = Math.min(callTime, nextMidnight);
    }
  }
  return [...entries, { startsAt, caption: NO_CALL_CAPTION }];
}

export function getCaptionAt(timeline: TimelineEntry[], time: number): string {
  const startedEntries = timeline.filter(({ startsAt }) => startsAt <= time);
  return startedEntries.at(-1)?.caption ?? NO_CALL_CAPTION;
}
