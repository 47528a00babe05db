import type { PreviewSound } from "@/src/services/audioService";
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
