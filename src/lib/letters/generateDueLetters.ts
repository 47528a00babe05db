import { getLocalDayNumber, getWeekNumber, getWeekStart } from "@/src/lib/journey/calendar";
import type { Letter } from "@/src/lib/records/letter";
import { getNextUpdatedAt } from "@/src/lib/records/mergeRecords";

import { generateLetterText } from "./generateLetterText";
import { getLastDueWeek } from "./schedule";
import {
  createWeekSource,
  getSourceHash,
  isSourceHashOutdated,
  type WeekSource,
} from "./weekSources";

/** Ten years. It bounds the work and the stored size, whatever dates a backup contains. */
const MAX_WEEK_COUNT = 522;

/** After a long absence, only this many of the latest weeks get a letter without having sessions. */
const MAX_EMPTY_WEEK_COUNT = 8;

interface LetterInput {
  sourcesByWeek: Map<number, WeekSource>;
  storedLetters: Letter[];
  catCreatedAt: number;
  now: number;
  /** Whether to replace a stored letter that is about as many records, but different ones. */
  winsTie: boolean;
}

/** Returns the letters that are due and either missing from `storedLetters` or outdated. */
export function generateDueLetters(input: LetterInput): Letter[] {
  const { sourcesByWeek, storedLetters, catCreatedAt, now, winsTie } = input;
  const storedByWeekStart = new Map(storedLetters.map((letter) => [letter.weekStart, letter]));
  const lastWeek = getLastDueWeek(now);
  const firstEmptyWeek = Math.max(
    getWeekNumber(getLocalDayNumber(catCreatedAt)),
    lastWeek - MAX_EMPTY_WEEK_COUNT + 1,
  );

  const letters: Letter[] = [];
  for (let weekNumber = lastWeek - MAX_WEEK_COUNT + 1; weekNumber <= lastWeek; weekNumber++) {
    if (weekNumber < firstEmptyWeek && !sourcesByWeek.has(weekNumber)) continue;

    const week = sourcesByWeek.get(weekNumber) ?? createWeekSource();
    const previousWeek = sourcesByWeek.get(weekNumber - 1) ?? createWeekSource();
    const sourceHash = getSourceHash(week, previousWeek);
    const weekStart = getWeekStart(weekNumber);
    const stored = storedByWeekStart.get(weekStart);
    if (stored && !isSourceHashOutdated(stored.sourceHash, sourceHash, winsTie)) continue;

    const text = generateLetterText(weekNumber, week.entries, previousWeek.entries);
    const updatedAt = getNextUpdatedAt(stored, now);
    letters.push({ weekStart, text, full: true, sourceHash, updatedAt });
  }
  return letters;
}
