import type { HistoryEntry } from "@/src/lib/records/historyEntry";

export const HISTORY_KEY_PREFIX = "history:";

/** About 110 kB. Android cannot read a value above 2 MB. */
const MAX_PAGE_LENGTH = 250;

function getPageKey(monthNumber: number, pageIndex: number): string {
  const month = String((monthNumber % 12) + 1).padStart(2, "0");
  const page = String(pageIndex).padStart(4, "0");
  return `${HISTORY_KEY_PREFIX}${Math.floor(monthNumber / 12)}-${month}:${page}`;
}

/**
 * Splits the history by UTC month, and a large month into pages, keyed `history:2027-01:0000`.
 * Entries are only appended, so an entry never moves to another page.
 */
export function splitHistory(history: HistoryEntry[]): Map<string, HistoryEntry[]> {
  const entriesByMonth = new Map<number, HistoryEntry[]>();
  const date = new Date(0);
  for (const entry of history) {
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
