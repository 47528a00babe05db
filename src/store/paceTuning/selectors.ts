import { createSelector } from "@reduxjs/toolkit";

import { applyTuning } from "@/src/lib/paceTuning/paceTuning";
import { selectPatternsById } from "@/src/store/selectors/common";
import type { RootState } from "@/src/store/types";

/** The stored patterns whose exhale is tuned, whether or not Plus is active. */
export const selectTunedPatterns = createSelector(
  [selectPatternsById, (state: RootState) => state.paceTuning],
  (patternsById, tunings) =>
    [...patternsById.values()]
      .map((pattern) => ({ pattern, exhale: applyTuning(pattern, tunings[pattern.id]).exhale }))
      .filter(({ pattern, exhale }) => !pattern.deleted && exhale !== pattern.exhale),
);
