import { createSelector } from "@reduxjs/toolkit";

import { BUILT_IN_PATTERNS } from "@/src/constants/patterns";
import { createFormatters } from "@/src/lib/formatters";
import type { RootState } from "@/src/store/types";

/** The current time, to the minute. A thunk that stores a timestamp reads the clock service. */
export function selectNow(state: RootState): number {
  return state.environment.now;
}

export function selectIsOnboarded(state: RootState): boolean {
  return state.install !== null;
}

export function selectCatName(state: RootState): string {
  return state.cat?.name ?? "Your cat";
}

/** Built-in, custom and deleted patterns: each one that a session can refer to. */
export const selectPatternsById = createSelector(
  [(state: RootState) => state.patterns],
  (patterns) =>
    new Map([...patterns, ...BUILT_IN_PATTERNS].map((pattern) => [pattern.id, pattern])),
);

export const selectFormatters = createSelector(
  [
    (state: RootState) => state.environment.languageTag,
    (state: RootState) => state.environment.uses24HourClock,
    // An `Intl.DateTimeFormat` keeps the zone in which it was constructed.
    (state: RootState) => state.environment.timeZone,
  ],
  (languageTag, uses24HourClock) => createFormatters({ languageTag, uses24HourClock }),
);
