import { createSelector } from "@reduxjs/toolkit";

import { generateDueLetters } from "@/src/lib/letters/generateDueLetters";
import { groupByWeek } from "@/src/lib/letters/weekSources";
import { statisticsEventOccurred } from "@/src/store/actions";
import { latestLetterRead, lettersSaved } from "@/src/store/slices/lettersSlice";
import type { AppThunk, RootState } from "@/src/store/types";

import { selectLatestLetter } from "./selectors";

const selectSourcesByWeek = createSelector([(state: RootState) => state.history], groupByWeek);

/** Saves each letter that is due and missing or outdated. Without one, it dispatches nothing. */
export function generateLetters({ winsTie } = { winsTie: true }): AppThunk {
  return (dispatch, getState, { services: { clock } }) => {
    const state = getState();
    if (!state.cat) return;
    const letters = generateDueLetters({
      sourcesByWeek: selectSourcesByWeek(state),
      storedLetters: state.letters.items,
      catCreatedAt: state.cat.createdAt,
      now: clock.getTime(),
      winsTie,
    });
    if (letters.length > 0) dispatch(lettersSaved(letters));
  };
}

export function markLetterOpened(weekStart: string): AppThunk {
  return (dispatch, getState) => {
    if (weekStart === selectLatestLetter(getState())?.weekStart)
      dispatch(latestLetterRead(weekStart));
    dispatch(statisticsEventOccurred("letterOpened"));
  };
}
