import { getDayNumber, getWeekNumber } from "@/src/lib/journey/calendar";
import { getWallClockTime } from "@/src/lib/localTime";
import { hashText } from "@/src/lib/random";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";

/** The records of one week. */
export interface WeekSource {
  entries: HistoryEntry[];
  /** The number of sessions plus the number of feelings. */
  recordCount: number;
  /** A sum, so the order of the entries has no effect. */
  checksum: number;
}

const CHECKSUM_MODULUS = 1_000_000_007;

/** Two devices can give a feeling different values with the same `updatedAt`. */
const FEELING_FACTORS = { tight: 1, same: 2, softer: 3 };

export function createWeekSource(): WeekSource {
  return { entries: [], recordCount: 0, checksum: 0 };
}

/**
 * Groups the history by week number. Each edit of a record increases its `updatedAt`, which changes
 * the checksum. Devices compare it, so all app versions must compute the same value.
 */
export function groupByWeek(history: HistoryEntry[]): Map<number, WeekSource> {
  const sources = new Map<number, WeekSource>();
  for (const entry of history) {
    const { session, feeling } = entry;
    const weekNumber = getWeekNumber(getDayNumber(getWallClockTime(session)));
    let source = sources.get(weekNumber);
    if (!source) {
      source = createWeekSource();
      sources.set(weekNumber, source);
    }
    source.entries.push(entry);
    source.recordCount += feeling ? 2 : 1;
    const feelingTerm = feeling ? feeling.updatedAt * FEELING_FACTORS[feeling.value] : 0;
    source.checksum = (source.checksum + session.updatedAt + feelingTerm) % CHECKSUM_MODULUS;
  }
  return sources;
}

/** Returns `<record count>-<hash>`. */
export function getSourceHash(week: WeekSource, previousWeek: WeekSource): string {
  const hash = hashText(`${week.recordCount},${week.checksum},${previousWeek.checksum}`);
  return `${week.recordCount + previousWeek.recordCount}-${hash.toString(16)}`;
}

/**
 * Records are never deleted, so a stored letter with a higher record count came from a device that
 * has records which this one lacks. Keeping it stops two devices from overwriting each other.
 * `winsTie` decides between different hashes with the same count.
 */
export function isSourceHashOutdated(
  storedHash: string,
  localHash: string,
  winsTie: boolean,
): boolean {
  if (storedHash === localHash) return false;
  const storedCount = Number(/^(\d+)-/.exec(storedHash)?.[1] ?? 0);
  const localCount = Number.parseInt(localHash, 10);
  return localCount === storedCount ? winsTie : localCount > storedCount;
}
