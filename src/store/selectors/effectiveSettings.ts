/** The settings in force: the stored ones with Plus, and their defaults without it. */
import { createSelector } from "@reduxjs/toolkit";

import { type Appearance, DEFAULT_APPEARANCE } from "@/src/constants/appearance";
import { DEFAULT_WIND_DOWN_MINUTES } from "@/src/constants/limits";
import { DEFAULT_PATTERN } from "@/src/constants/patterns";
import { isEntitlementActive } from "@/src/lib/records/entitlement";
import type { Pattern } from "@/src/lib/records/pattern";
import type { RootState } from "@/src/store/types";

import { selectNow, selectPatternsById } from "./common";

export function selectIsPlus(state: RootState): boolean {
  return isEntitlementActive(state.entitlement, selectNow(state));
}

export const selectAppearance = createSelector(
  [(state: RootState) => state.cat, selectIsPlus],
  (cat, isPlus): Appearance =>
    cat && isPlus ? { breed: cat.breed, cushion: cat.cushion, room: cat.room } : DEFAULT_APPEARANCE,
);

export const selectCallSettings = createSelector(
  [(state: RootState) => state.callSettings, selectIsPlus],
  (settings, isPlus) => ({ ...settings, adaptive: isPlus && settings.adaptive }),
);

/** Returns the pattern to breathe for `patternId`, which defaults to the user's choice. */
export function selectPattern(state: RootState, patternId = state.preferences.patternId): Pattern {
  const pattern = selectPatternsById(state).get(patternId);
  const isAvailable = pattern && !pattern.deleted && (pattern.builtIn || selectIsPlus(state));
  return isAvailable ? pattern : DEFAULT_PATTERN;
}

export const selectWindDownSettings = createSelector(
  [(state: RootState) => state.preferences, selectIsPlus],
  ({ windDownMin, ambientSound, windDownPurr }, isPlus) => ({
    minutes: isPlus ? windDownMin : DEFAULT_WIND_DOWN_MINUTES,
    ambientSound: isPlus ? ambientSound : null,
    hasPurr: windDownPurr,
    hasPurrFadeOut: isPlus && windDownPurr,
  }),
);
