import { MAX_WIND_DOWN_MINUTES, MIN_WIND_DOWN_MINUTES } from "@/src/constants/limits";
import type { PreviewSound } from "@/src/services/audioService";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk } from "@/src/store/types";

import { selectActiveSession } from "./selectors";

export function toggleSessionPause(): AppThunk {
  return (_dispatch, getState, { services: { audio } }) => {
    const session = selectActiveSession(getState());
    if (session?.isPaused) audio.resumeTrack();
    else if (session) audio.pauseTrack();
  };
}

/** Stores the whole number of minutes in range that is nearest to `minutes`. */
export function setWindDownMinutes(minutes: number): AppThunk {
  return (dispatch) => {
    const atLeastMinimum = Math.max(Math.round(minutes), MIN_WIND_DOWN_MINUTES);
    dispatch(preferencesChanged({ windDownMin: Math.min(atLeastMinimum, MAX_WIND_DOWN_MINUTES) }));
  };
}

/** Resolves when the preview is over. During a session it plays nothing. */
export function previewSound(sound: PreviewSound): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { audio } }) => {
    if (selectActiveSession(getState())) return;
    try {
      await audio.playPreview(sound);
    } catch {
      dispatch(toastShown("That sound couldn't play. Please try again."));
    }
  };
}
