import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { Formatters } from "@/src/lib/formatters";
import { selectFormatters, selectNow } from "@/src/store/selectors/common";
import { selectMembership, selectSyncPhase } from "@/src/store/sync/selectors";
import type { RootState } from "@/src/store/types";

/** "at 10:11", "yesterday" or "on 4 January". */
export function formatSyncTime(time: number, now: number, formatters: Formatters): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return `at ${formatters.formatTime(time)}`;
  return dayCount === 1 ? "yesterday" : `on ${formatters.formatDate(time)}`;
}

/** The time of the last successful sync, as `formatSyncTime` writes it. */
export function selectLastSyncText(state: RootState): string | null {
  const lastSyncedAt = selectMembership(state)?.lastSyncedAt ?? null;
  if (lastSyncedAt === null) return null;
  return formatSyncTime(lastSyncedAt, selectNow(state), selectFormatters(state));
}

export function selectSyncStatusText(state: RootState): string {
  switch (selectSyncPhase(state)) {
    case "off":
      return state.sync.revocation ? "Sync was turned off" : "Off";
    case "paused":
      return "Sync paused";
    case "syncing":
      return "Syncing…";
    case "upToDate":
      return selectMembership(state)?.hasSkippedRecords
        ? "Some items weren't synced"
        : `Up to date ${selectLastSyncText(state)}`;
  }
}
