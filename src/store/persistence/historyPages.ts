import type { HistoryEntry } from "@/src/lib/records/historyEntry";

export const HISTORY_KEY_PREFIX = "history:";

/**
 * About 45 kB. One session writes its page up to three times, and Android cannot read a value above
 * 2 MB. Stored keys depend on this length, so changing it needs a rewrite of all pages.
 */
const MAX_PAGE_LENGTH = 100;

function getPageKey(monthNumber: number, pageIndex: number): string {
  const month = String((monthNumber % 12) + 1).padStart(2, "0");
  const page = String(pageIndex).padStart(4, "0");
  return `${HISTORY_KEY_PREFIX}${Math.floor(monthNumber / 12)}-${month}:${page}`;
}

/**
 * Splits the history by UTC month, and a large month into pages, keyed `history:2027-01:0000`.
 * Entries are only appended, so an entry never moves to another page. Entries before `startTime`,
 * which must be the start of a UTC month, are omitted.
 */
export function splitHistory(
  history: HistoryEntry[],
  startTime: number,
): Map<string, HistoryEntry[]> {
  const entriesByMonth = new Map<number, HistoryEntry[]>();
  const date = new Date(0);
  for (const entry of history) {
    if (entry.session.startedAt < startTime) continue;
    date.setTime(entry.session.startedAt);
    const monthNumber = date.getUTCFullYear() * 12 + date.getUTCMonth();
    const entries = entriesByMonth.get(monthNumber);
    if (entries) entries.push(entry);
    else entriesByMonth.set(monthNumber, [entry]);
  }

  const pages = new Map<string, HistoryEntry[]>();
  for (const [monthNumber, entries] of entriesByMonth) {
    for (let start = 0; start < entries.length; start += MAX_PAGE_LENGTH) {
      const key = getPageKey(monthNumber, start / MAX_PAGE_LENGTH);
      pages.set(key, entries.slice(start, start + MAX_PAGE_LENGTH));
    }
  }
  return pages;
}

/** Returns the start of the first UTC month in which the histories differ, or `null` if none does. */
export function getFirstChangedMonth(
  previous: HistoryEntry[],
  next: HistoryEntry[],
): number | null {
  let firstTime = Infinity;
  const length = Math.max(previous.length, next.length);
  for (let index = 0; index < length; index++) {
    if (previous[index] === next[index]) continue;
    const previousTime = previous[index]?.session.startedAt ?? Infinity;
    firstTime = Math.min(firstTime, previousTime, next[index]?.session.startedAt ?? Infinity);
  }
  if (firstTime === Infinity) return null;
  const date = new Date(firstTime);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth());
}
