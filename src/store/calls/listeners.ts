import { isAnyOf } from "@reduxjs/toolkit";

import { SECOND_MS } from "@/src/constants/time";
import { hasSameItems } from "@/src/lib/hasSameItems";
import { appForegrounded, dataErased } from "@/src/store/actions";
import { runWithStorage } from "@/src/store/lifecycle/thunks";
import { selectCatName } from "@/src/store/selectors/common";
import { selectCallSettings } from "@/src/store/selectors/effectiveSettings";
import { selectSessionEndTime } from "@/src/store/session/selectors";
import {
  sessionDismissed,
  sessionEnded,
  sessionStarted,
} from "@/src/store/slices/activeSessionSlice";
import type { ListenerContext, RootState } from "@/src/store/types";

import { NOTIFICATION_QUEUE, reconcileSchedule } from "./reconcileSchedule";
import { answerCall, handlePushEvent } from "./responses";
import { selectCallDay, selectToday } from "./selectors";
import { markHeldCalls, reloadStaleTimeZone } from "./thunks";

/** iOS reports the tap that opened the app one second late. A reload before then would lose it. */
const TAP_DELAY_MS = 2 * SECOND_MS;

/** Everything, other than responses, that changes the plan or its notifications. */
function getPlanInputs(state: RootState): unknown[] {
  return [
    selectCallSettings(state),
    selectCallDay(state),
    selectCatName(state),
    selectSessionEndTime(state),
    state.calls.pausedDay,
    state.environment.timeZone,
    state.install,
    state.delivery.permission === "granted" || state.delivery.permission === null,
  ];
}

export function startCallListeners(context: ListenerContext): void {
  const { dispatch, getState, getTaskQueue, startListening } = context;
  const { clock, push } = context.services;

  // If storage cannot be read, the event is dropped and the storage error screen shows.
  push.onResponse((event) => dispatch(runWithStorage(handlePushEvent(event))).catch(() => {}));

  startListening({
    actionCreator: appForegrounded,
    async effect() {
      await Promise.all([dispatch(reconcileSchedule()), dispatch(markHeldCalls())]);
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      previousState.storage.isLoaded &&
      !hasSameItems(getPlanInputs(previousState), getPlanInputs(state)),
    effect: () => dispatch(reconcileSchedule()),
  });

  // A user who hears a call can open the app by its icon and start the breaths there.
  startListening({
    actionCreator: sessionStarted,
    async effect({ payload: { source, patternId } }) {
      const { deliveredCall } = selectToday(getState());
      const isPatternTrial = patternId === null;
      if (deliveredCall && source !== "call" && !isPatternTrial) {
        await dispatch(answerCall(deliveredCall.id));
      }
    },
  });

  startListening({
    matcher: isAnyOf(appForegrounded, sessionEnded, sessionDismissed),
    async effect(_action, { cancelActiveListeners, delay }) {
      if (!clock.isTimeZoneStale()) return;
      cancelActiveListeners();
      await delay(TAP_DELAY_MS);
      await dispatch(reloadStaleTimeZone());
    },
  });

  startListening({
    actionCreator: dataErased,
    effect: () => getTaskQueue(NOTIFICATION_QUEUE)(() => push.cancelAll()),
  });
}
