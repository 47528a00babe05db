import { createResetTuning, getNextTuning } from "@/src/lib/paceTuning/paceTuning";
import type { Pattern } from "@/src/lib/records/pattern";
import { selectPatternsById } from "@/src/store/selectors/common";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { tuningChanged } from "@/src/store/slices/paceTuningSlice";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk } from "@/src/store/types";

/** With Plus, applies the tuning rule to the pattern of the session with `sessionId`. */
export function tunePace(sessionId: string): AppThunk {
  return (dispatch, getState, { services: { clock } }) => {
    const state = getState();
    if (!selectIsPlus(state)) return;
    const entry = state.history.find(({ session }) => session.id === sessionId);
    const pattern = entry && selectPatternsById(state).get(entry.session.patternId);
    if (!pattern || pattern.deleted) return;

    const { history, paceTuning } = state;
    const tuning = getNextTuning(pattern, paceTuning[pattern.id], history, clock.getTime());
    if (!tuning) return;
    dispatch(tuningChanged({ patternId: pattern.id, tuning }));
    dispatch(
      toastShown(
        `${pattern.name} has felt tight lately, so you'll now breathe out for ${tuning.exhale} s. You can reset this under Me, Breathing.`,
      ),
    );
  };
}

/** `pattern` is the stored pattern, without its tuning. */
export function resetPace(pattern: Pattern): AppThunk {
  return (dispatch, _getState, { services: { clock } }) => {
    const tuning = createResetTuning(pattern, clock.getTime());
    dispatch(tuningChanged({ patternId: pattern.id, tuning }));
  };
}
