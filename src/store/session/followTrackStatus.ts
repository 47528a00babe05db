import { getExpectedEndTime } from "@/src/lib/breathing/activeSession";
import { getBreathPhase } from "@/src/lib/breathing/breathPhase";
import type { TrackStatus } from "@/src/services/audioService";
import { flushStorage } from "@/src/store/persistence/thunks";
import {
  sessionPaused,
  sessionProgressed,
  sessionResumed,
  sessionSoundFailed,
} from "@/src/store/slices/activeSessionSlice";
import type { AppThunk } from "@/src/store/types";

import { finishSession } from "./finishSession";
import { selectActiveSession } from "./selectors";

/** Mirrors the player, so that Pause on screen, on the lock screen and by a phone call are one path. */
export function followTrackStatus({ state, position, hasSound }: TrackStatus): AppThunk {
  return (dispatch, getState, { services: { audio, clock } }) => {
    const session = selectActiveSession(getState());
    if (!session) {
      // Nothing on screen resumes the purr's fade-out, so a pause would hold the players all night.
      if (state === "paused") audio.stopTrack();
      return;
    }

    const phase = getBreathPhase(session.plan, position);
    if (phase.name === "finished") {
      dispatch(finishSession(position));
      return;
    }

    const hasJustPaused = state === "paused" && !session.isPaused;
    const isNewBreath =
      phase.breathIndex > getBreathPhase(session.plan, session.position).breathIndex;
    if (hasJustPaused || isNewBreath) {
      dispatch(sessionProgressed({ position }));
      void dispatch(flushStorage());
    }

    if (hasJustPaused) dispatch(sessionPaused());
    if (state !== "paused" && session.isPaused) {
      const expectedEndAt = getExpectedEndTime(session.plan, position, clock.getTime());
      dispatch(sessionResumed({ expectedEndAt }));
    }
    if (!hasSound && session.hasSound) dispatch(sessionSoundFailed());
  };
}
