import { createSelector } from "@reduxjs/toolkit";

import { getWeekStart } from "@/src/lib/journey/calendar";
import { getLastDueWeek } from "@/src/lib/letters/schedule";
import { fillPatternNames, PARAGRAPH_SEPARATOR } from "@/src/lib/letters/wording";
import type { Letter } from "@/src/lib/records/letter";
import { selectNow, selectPatternsById } from "@/src/store/selectors/common";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import type { RootState } from "@/src/store/types";

export function selectLastDueWeek(state: RootState): number {
  return getLastDueWeek(selectNow(state));
}

/** Newest first. A letter synced from a device whose clock is ahead is hidden until it is due. */
export const selectLetters = createSelector(
  [(state: RootState) => state.letters.items, selectLastDueWeek],
  (letters, lastDueWeek) => {
    const lastWeekStart = getWeekStart(lastDueWeek);
    return letters
      .filter(({ weekStart }) => weekStart <= lastWeekStart)
      .sort((left, right) => (left.weekStart < right.weekStart ? 1 : -1));
  },
);

export function selectLatestLetter(state: RootState): Letter | undefined {
  return selectLetters(state)[0];
}

export function selectHasUnreadLetter(state: RootState): boolean {
  const letter = selectLatestLetter(state);
  return letter !== undefined && letter.weekStart !== state.letters.lastReadWeekStart;
}

/** Returns the letter of `weekStart` with Plus, and the latest letter otherwise. */
function selectAccessibleLetter(state: RootState, weekStart?: string): Letter | undefined {
  const letters = selectIsPlus(state) ? selectLetters(state) : [];
  return letters.find((letter) => letter.weekStart === weekStart) ?? selectLatestLetter(state);
}

/** What the Letter screen shows: all paragraphs with Plus, and the first one otherwise. */
export const selectVisibleLetter = createSelector(
  [selectAccessibleLetter, selectIsPlus, selectPatternsById],
  (letter, isPlus, patternsById) => {
    if (!letter) return null;
    const paragraphs = fillPatternNames(letter.text, patternsById).split(PARAGRAPH_SEPARATOR);
    return {
      weekStart: letter.weekStart,
      paragraphs: isPlus ? paragraphs : paragraphs.slice(0, 1),
    };
  },
);
