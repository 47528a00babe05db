import { getNextUpdatedAt } from "@/src/lib/records/mergeRecords";
import { normalizeName } from "@/src/lib/records/name";
import type { PhaseDurations } from "@/src/lib/records/pattern";
import { resetPace } from "@/src/store/paceTuning/thunks";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { patternSaved } from "@/src/store/slices/patternsSlice";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";
import type { AppThunk } from "@/src/store/types";

import { selectIsPatternNameTaken } from "./selectors";

export interface PatternValues extends PhaseDurations {
  name: string;
}

type SaveResult = "saved" | "nameTaken" | "requiresPlus";

/** Updates the pattern with `patternId`. Without one, it creates a pattern and selects it. */
export function savePattern(values: PatternValues, patternId?: string): AppThunk<SaveResult> {
  return (dispatch, getState, { services: { clock, createId } }) => {
    const state = getState();
    if (selectIsPatternNameTaken(state, values.name, patternId)) return "nameTaken";
    if (!selectIsPlus(state)) return "requiresPlus";

    const previous = state.patterns.find(({ id }) => id === patternId);
    const pattern = {
      ...values,
      id: previous?.id ?? createId(),
      name: normalizeName(values.name),
      builtIn: false,
      deleted: false,
      updatedAt: getNextUpdatedAt(previous, clock.getTime()),
    };
    dispatch(patternSaved(pattern));
    if (!previous) dispatch(preferencesChanged({ patternId: pattern.id }));
    else if (previous.exhale !== pattern.exhale) dispatch(resetPace(pattern));
    return "saved";
  };
}

export function deletePattern(patternId: string): AppThunk {
  return (dispatch, getState, { services: { clock } }) => {
    const pattern = getState().patterns.find(({ id }) => id === patternId);
    if (!pattern) return;
    const updatedAt = getNextUpdatedAt(pattern, clock.getTime());
    dispatch(patternSaved({ ...pattern, deleted: true, updatedAt }));
  };
}
