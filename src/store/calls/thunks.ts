import { getCallState } from "@/src/lib/calls/callState";
import { isInRange } from "@/src/lib/calls/callWindow";
import { createTestNotification } from "@/src/lib/calls/notifications";
import { getDateKey } from "@/src/lib/localTime";
import { flushStorage } from "@/src/store/persistence/thunks";
import { selectIsOnboarded } from "@/src/store/selectors/common";
import { callSaved, callsPaused } from "@/src/store/slices/callsSlice";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk } from "@/src/store/types";

import { NOTIFICATION_QUEUE } from "./reconcileSchedule";
import { selectCallDay, selectNotificationOptions } from "./selectors";

export function pauseCallsForToday(): AppThunk {
  return (dispatch, getState, { services: { clock } }) => {
    dispatch(callsPaused({ day: getDateKey(selectCallDay(getState())), now: clock.getTime() }));
  };
}

export function sendTestCall(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, createId, push } }) => {
    const options = selectNotificationOptions(getState());
    try {
      await push.display(createTestNotification(createId(), clock.getTime(), options));
      dispatch(toastShown("Sent. If it didn't show, check Focus or Do Not Disturb."));
    } catch {
      dispatch(toastShown("The test call couldn't be sent. Please try again."));
    }
  };
}

/** Marks each unanswered call that came due while the iOS Focus filter was active. */
export function markHeldCalls(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, focus } }) => {
    const intervals = await focus.getFocusIntervals();
    for (const call of getState().calls.items) {
      const isUnanswered = ["delivered", "missed"].includes(getCallState(call, clock.getTime()));
      if (isUnanswered && intervals.some((interval) => isInRange(call.scheduledAt, interval))) {
        dispatch(callSaved({ ...call, state: "held" }));
      }
    }
  };
}

/**
 * Restarts the runtime in the device's new time zone, unless that would lose something: a session,
 * the input of onboarding, or state that is not stored. The next foreground tries again.
 */
export function reloadStaleTimeZone(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { clock, lifecycle }, getTaskQueue }) =>
    getTaskQueue(NOTIFICATION_QUEUE)(async () => {
      const { calls } = getState();
      const isStored = await dispatch(flushStorage());
      const state = getState();
      const isIdle = selectIsOnboarded(state) && !state.activeSession && state.calls === calls;
      if (isStored && isIdle && lifecycle.isForeground()) await clock.reloadTimeZone();
    });
}
