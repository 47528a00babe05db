import { createSelector } from "@reduxjs/toolkit";

import { normalizeName } from "@/src/lib/records/name";
import { selectPatternsById } from "@/src/store/selectors/common";
import type { RootState } from "@/src/store/types";

/** The user's own patterns, without the deleted ones, whether or not Plus is active. */
export const selectCustomPatterns = createSelector(
  [(state: RootState) => state.patterns],
  (patterns) => patterns.filter(({ deleted }) => !deleted),
);

/** The Journey tells patterns apart by name. The pattern with `ownId` is not compared. */
export function selectIsPatternNameTaken(state: RootState, input: string, ownId?: string): boolean {
  const name = normalizeName(input).toLowerCase();
  return [...selectPatternsById(state).values()].some(
    (pattern) => pattern.id !== ownId && !pattern.deleted && pattern.name.toLowerCase() === name,
  );
}
