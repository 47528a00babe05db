import { createSelector } from "@reduxjs/toolkit";

import { getWeekStart } from "@/src/lib/journey/calendar";
import { getLastDueWeek } from "@/src/lib/letters/schedule";
import type { Letter } from "@/src/lib/records/letter";
import { selectNow } from "@/src/store/selectors/common";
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
  return letter !== undefined && letter.weekStart > (state.letters.lastReadWeekStart ?? "");
}
