/** The settings in force: the stored ones with Plus, and their defaults without it. */
import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";

import { type Appearance, DEFAULT_APPEARANCE } from "@/src/constants/appearance";
import { DEFAULT_WIND_DOWN_MINUTES } from "@/src/constants/limits";
import { LONG_EXHALE } from "@/src/constants/patterns";
import { applyTuning } from "@/src/lib/paceTuning/paceTuning";
import { isEntitlementActive } from "@/src/lib/records/entitlement";
import type { Pattern } from "@/src/lib/records/pattern";
import { isWinter } from "@/src/lib/season/winter";
import type { RootState } from "@/src/store/types";

import { selectNow, selectPatternsById } from "./common";

export function selectIsPlus(state: RootState): boolean {
  return isEntitlementActive(state.entitlement, selectNow(state));
}

export const selectIsWinter = createSelector(
  [selectNow, (state: RootState) => state.environment.timeZone],
  isWinter,
  // The default cache would keep one entry for each minute.
  { memoize: lruMemoize },
);

export const selectAppearance = createSelector(
  [(state: RootState) => state.cat, selectIsPlus, selectIsWinter],
  (cat, isPlus, isWinterSeason): Appearance => {
    if (!cat || !isPlus) return DEFAULT_APPEARANCE;
    const isRoomOutOfSeason = cat.room === "winter" && !isWinterSeason;
    const room = isRoomOutOfSeason ? DEFAULT_APPEARANCE.room : cat.room;
    return { breed: cat.breed, cushion: cat.cushion, room };
  },
);

export const selectCallSettings = createSelector(
  [(state: RootState) => state.callSettings, selectIsPlus],
  (settings, isPlus) => ({ ...settings, adaptive: isPlus && settings.adaptive }),
);

const applyTuningMemoized = weakMapMemoize(applyTuning);

/** Returns the pattern to breathe, with its tuned exhale. `patternId` defaults to the user's choice. */
export function selectPattern(state: RootState, patternId = state.preferences.patternId): Pattern {
  const isPlus = selectIsPlus(state);
  const stored = selectPatternsById(state).get(patternId);
  const isAvailable = stored && !stored.deleted && (stored.builtIn || isPlus);
  const pattern = isAvailable ? stored : LONG_EXHALE;
  return isPlus ? applyTuningMemoized(pattern, state.paceTuning[pattern.id]) : pattern;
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
