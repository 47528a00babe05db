/** English wording that uses no `Intl`, because a letter must be the same on every device. */
import { BUILT_IN_PATTERNS } from "@/src/constants/patterns";
import type { Pattern } from "@/src/lib/records/pattern";

/** Alternative wordings of the same facts. */
export type Variants = [string, ...string[]];

export const PARAGRAPH_SEPARATOR = "\n\n";

const NUMBER_WORDS = "zero one two three four five six seven eight nine ten eleven twelve".split(
  " ",
);
export const MAX_SPELLED_NUMBER = NUMBER_WORDS.length - 1;

const WEEKDAY_NAMES = "Monday Tuesday Wednesday Thursday Friday Saturday Sunday".split(" ");
const PATTERN_PLACEHOLDER = /\{pattern:([0-9a-f-]+)\}/g;

/** Consecutive weeks get different variants. */
export function pickVariant(variants: Variants, weekNumber: number): string {
  return variants[weekNumber % variants.length] ?? variants[0];
}

export function spellNumber(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

/** "once", "twice", "three times", "21 times". */
export function spellTimes(count: number): string {
  if (count === 1) return "once";
  return count === 2 ? "twice" : `${spellNumber(count)} times`;
}

/** `weekdayIndex` 0 is Monday. */
export function spellWeekday(weekdayIndex: number): string {
  return WEEKDAY_NAMES[weekdayIndex] ?? "";
}

/** "ten in the morning", "noon". */
export function spellHour(hour: number): string {
  if (hour === 0) return "midnight";
  if (hour === 12) return "noon";
  const clockHour = spellNumber(hour % 12);
  if (hour < 12) return `${clockHour} in the morning`;
  if (hour < 17) return `${clockHour} in the afternoon`;
  return hour < 22 ? `${clockHour} in the evening` : `${clockHour} at night`;
}

/** A custom pattern can be renamed, so the stored text has a placeholder for its name. */
export function spellPattern(patternId: string): string {
  return BUILT_IN_PATTERNS.find(({ id }) => id === patternId)?.name ?? `{pattern:${patternId}}`;
}

export function fillPatternNames(text: string, patternsById: Map<string, Pattern>): string {
  return text.replace(
    PATTERN_PLACEHOLDER,
    (_placeholder, patternId: string) => patternsById.get(patternId)?.name ?? "your own pattern",
  );
}

export function getFirstSentence(text: string): string {
  return /^[^.\n]*\.?/.exec(text)?.[0] ?? text;
}
