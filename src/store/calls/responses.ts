import { correctEarlyCall, getCallState, isAnswerable, SNOOZE_MS } from "@/src/lib/calls/callState";
import { getMinuteOfDay } from "@/src/lib/calls/callWindow";
import { type Call, createCall } from "@/src/lib/records/call";
import type { PushEvent } from "@/src/services/pushService";
import { statisticsEventOccurred } from "@/src/store/actions";
import { refreshEnvironment } from "@/src/store/lifecycle/thunks";
import { selectIsOnboarded } from "@/src/store/selectors/common";
import { leaveSession } from "@/src/store/session/finishSession";
import { selectActiveSession } from "@/src/store/session/selectors";
import { startSession } from "@/src/store/session/startSession";
import { callSaved, responseHandled } from "@/src/store/slices/callsSlice";
import type { AppThunk } from "@/src/store/types";

import { reconcileSchedule } from "./reconcileSchedule";
import { selectCall } from "./selectors";

/** Removes the notification. If that fails it only stays visible, and responses to it are ignored. */
function cancelNotification(id: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services: { push } }) => push.cancel(id).catch(() => {});
}

/**
 * Applies `changes` to the call if it is answerable, and returns whether this is the first response
 * to the notification `id`. A test call, or one that has been replaced since, has no record.
 */
function recordResponse(id: string, changes: Partial<Call>): AppThunk<boolean> {
  return (dispatch, getState, { services: { clock } }) => {
    const state = getState();
    if (!selectIsOnboarded(state) || state.calls.respondedIds.includes(id)) return false;

    dispatch(refreshEnvironment());
    dispatch(responseHandled(id));
    const call = selectCall(state, id);
    const now = clock.getTime();
    if (call && isAnswerable(call, now)) {
      dispatch(callSaved({ ...correctEarlyCall(call, now), ...changes }));
    }
    return true;
  };
}

export function answerCall(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const answeredAt = clock.getTime();
    const answeredMinute = getMinuteOfDay(answeredAt);
    if (!dispatch(recordResponse(id, { state: "answered", answeredAt, answeredMinute }))) return;

    // A paused session can be hours old, and would keep the new one from starting.
    if (selectActiveSession(getState())?.isPaused) dispatch(leaveSession());
    const callId = selectCall(getState(), id)?.id;
    dispatch(startSession({ kind: "threeBreaths", source: "call", callId }));
    dispatch(statisticsEventOccurred("callAnswered"));
    await Promise.all([dispatch(cancelNotification(id)), dispatch(reconcileSchedule())]);
  };
}

export function snoozeCall(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { clock, createId } }) => {
    if (!dispatch(recordResponse(id, { state: "snoozed" }))) return;

    const scheduledAt = clock.getTime() + SNOOZE_MS;
    dispatch(callSaved(createCall({ id: createId(), scheduledAt, snoozeOf: id })));
    dispatch(statisticsEventOccurred("callSnoozed"));
    await Promise.all([dispatch(cancelNotification(id)), dispatch(reconcileSchedule())]);
  };
}

function recordDelivery(id: string, channelId: string | undefined): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, focus } }) => {
    const isHeld = channelId !== undefined && (await focus.isDoNotDisturbOn(channelId));
    const now = clock.getTime();
    const call = selectCall(getState(), id);
    if (!call) return;

    const state = getCallState(call, now);
    if (state === "delivered") {
      dispatch(callSaved({ ...call, state: isHeld ? "held" : "delivered", deliveredAt: now }));
    } else if (state === "missed") {
      // After a reboot, Android fires each alarm that came due while the device was off.
      await dispatch(cancelNotification(id));
    }
    await dispatch(reconcileSchedule());
  };
}

export function handlePushEvent(event: PushEvent): AppThunk<Promise<void>> {
  switch (event.type) {
    case "answered":
      return answerCall(event.id);
    case "snoozed":
      return snoozeCall(event.id);
    case "delivered":
      return recordDelivery(event.id, event.channelId);
  }
}
