import { DAYS_PER_WEEK } from "@/src/constants/time";
import { useAppSelector } from "@/src/hooks/store";
import { shiftDay } from "@/src/lib/localTime";
import { selectToday } from "@/src/store/calls/selectors";
import { selectCatName, selectFormatters, selectNow } from "@/src/store/selectors/common";

/** Describes the state of today's calls in a title and a short detail. */
export function useTodaySummary(): { title: string; detail: string } {
  const { entries, deliveredCall, nextCall, hasUpcomingCall, isPaused } =
    useAppSelector(selectToday);
  const { formatTime, formatWeekday, formatShortDate } = useAppSelector(selectFormatters);
  const catName = useAppSelector(selectCatName);
  const now = useAppSelector(selectNow);

  function describeDay(time: number): string {
    if (time < shiftDay(now, 1)) return "today";
    if (time < shiftDay(now, 2)) return "tomorrow";
    return time < shiftDay(now, DAYS_PER_WEEK) ? formatWeekday(time) : formatShortDate(time);
  }

  // A snoozed call is counted through the call that replaces it.
  const count = `${entries.filter(({ status }) => status !== "snoozed").length} today`;
  if (deliveredCall) return { title: `${catName} is calling`, detail: count };

  const nextTime = nextCall?.scheduledAt;
  if (nextTime !== undefined && hasUpcomingCall) {
    return { title: `Next call at ${formatTime(nextTime)}`, detail: count };
  }

  const detail = nextTime ? `Next: ${describeDay(nextTime)}, ${formatTime(nextTime)}` : "";
  if (isPaused) return { title: "Paused for today", detail };
  return { title: entries.length > 0 ? "All done for today" : "No calls today", detail };
}
