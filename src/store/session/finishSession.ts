import { HOUR_MS } from "@/src/constants/time";
import { createSessionRecord } from "@/src/lib/breathing/activeSession";
import type { FeelingValue } from "@/src/lib/records/feeling";
import type { Session, SessionKind } from "@/src/lib/records/session";
import { type StatisticsEvent, statisticsEventOccurred } from "@/src/store/actions";
import { flushStorage } from "@/src/store/persistence/thunks";
import { sessionDismissed, sessionEnded } from "@/src/store/slices/activeSessionSlice";
import { feelingSaved, sessionSaved } from "@/src/store/slices/historySlice";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk } from "@/src/store/types";

import { selectActiveSession } from "./selectors";

const FEELING_TIMEOUT_MS = HOUR_MS;

const COMPLETION_EVENTS: Record<SessionKind, StatisticsEvent> = {
  threeBreaths: "threeBreathsCompleted",
  quick: "quickSessionCompleted",
  windDown: "windDownCompleted",
};

/** Ends the active session at `position` and returns its saved record, if it has one. */
export function finishSession(position: number): AppThunk<Session | null> {
  return (dispatch, getState, { services: { clock } }) => {
    const session = selectActiveSession(getState());
    if (!session) return null;

    const now = clock.getTime();
    const record = createSessionRecord({ ...session, position }, now);
    if (record) dispatch(sessionSaved(record));
    if (record?.completed) dispatch(statisticsEventOccurred(COMPLETION_EVENTS[record.kind]));
    // A suspended app learns of the end only when it returns.
    const completedAt = record?.completed ? Math.min(now, session.expectedEndAt) : null;
    dispatch(sessionEnded({ position, completedAt }));
    void dispatch(flushStorage());
    return record;
  };
}

/** End, Skip, Done and the back button: saves what was breathed and stops every sound. */
export function leaveSession(): AppThunk {
  return (dispatch, getState, { services: { audio } }) => {
    if (selectActiveSession(getState())) {
      // Pausing stores the exact position.
      audio.pauseTrack();
      const record = dispatch(finishSession(getState().activeSession?.position ?? 0));
      if (record && !record.completed) dispatch(toastShown("Saved. Every breath counts."));
    }
    audio.stopTrack();
    if (getState().activeSession) dispatch(sessionDismissed());
    void dispatch(flushStorage());
  };
}

export function answerFeeling(value: FeelingValue): AppThunk {
  return (dispatch, getState, { services: { clock } }) => {
    const session = getState().activeSession;
    if (!session?.completedAt) return;
    const now = clock.getTime();
    dispatch(feelingSaved({ sessionId: session.id, value, at: now, updatedAt: now }));
    dispatch(leaveSession());
  };
}

/** Closes Feeling or "Good night" if the session ended too long ago to remember it. */
export function dismissStaleSession(): AppThunk {
  return (dispatch, getState, { services: { clock } }) => {
    const completedAt = getState().activeSession?.completedAt;
    if (completedAt && clock.getTime() - completedAt > FEELING_TIMEOUT_MS) dispatch(leaveSession());
  };
}
