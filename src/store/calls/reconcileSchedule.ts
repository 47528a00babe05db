import { type CallNotification, getPlannedNotifications } from "@/src/lib/calls/notifications";
import { type CallPlan, planCalls } from "@/src/lib/calls/planCalls";
import { hasSameItems } from "@/src/lib/hasSameItems";
import type { Services } from "@/src/services/services";
import { flushStorage } from "@/src/store/persistence/thunks";
import { selectIsOnboarded } from "@/src/store/selectors/common";
import { callsPlanned } from "@/src/store/slices/callsSlice";
import { deliveryChanged } from "@/src/store/slices/deliverySlice";
import type { AppThunk } from "@/src/store/types";

import { selectNotificationOptions, selectSlotRules } from "./selectors";

/** Requests that change the system's notifications run in this queue, one at a time. */
export const NOTIFICATION_QUEUE = "notifications";

function updatePlan(): AppThunk<CallPlan> {
  return (dispatch, getState, { services: { clock, createId, push } }) => {
    const state = getState();
    const canCall = selectIsOnboarded(state) && state.delivery.permission === "granted";
    const plan = planCalls({
      calls: state.calls.items,
      rules: canCall ? selectSlotRules(state) : null,
      pausedDay: state.calls.pausedDay,
      pendingLimit: push.pendingLimit,
      now: clock.getTime(),
      createId,
    });
    if (!hasSameItems(plan.calls, state.calls.items)) dispatch(callsPlanned(plan.calls));
    return plan;
  };
}

/** Changes the pending notifications that differ from `notifications`. Resolves to whether all changes succeeded. */
async function applyNotifications(
  notifications: CallNotification[],
  { clock, push }: Services,
): Promise<boolean> {
  const pending = new Map((await push.getPending()).map((item) => [item.id, item.fingerprint]));
  const isCurrent = ({ id, fingerprint }: CallNotification): boolean =>
    pending.get(id) === fingerprint;
  const now = clock.getTime();
  const expected = notifications.filter((item) => item.time > now || isCurrent(item));
  const expectedIds = new Set(expected.map(({ id }) => id));

  // Removals come first and the earliest call next, in case of the limit or the end of the process.
  const requests = [
    ...[...pending.keys()]
      .filter((id) => !expectedIds.has(id))
      .map((id) => () => push.unschedule(id)),
    ...expected.filter((item) => !isCurrent(item)).map((item) => () => push.schedule(item)),
  ];
  let hasSucceeded = true;
  for (const request of requests) await request().catch(() => (hasSucceeded = false));
  return hasSucceeded;
}

function synchronizeWithSystem(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    dispatch(deliveryChanged({ permission: await services.push.getPermission() }));
    const plan = dispatch(updatePlan());
    const notifications = getPlannedNotifications(plan, selectNotificationOptions(getState()));

    // A response must find its call in storage, even if the process ends right after this.
    const [, hasSucceeded] = await Promise.all([
      dispatch(flushStorage()),
      applyNotifications(notifications, services),
    ]);
    const issues = await services.push.getIssues(getState().callSettings.sound);
    dispatch(deliveryChanged({ issues }));
    return hasSucceeded;
  };
}

/**
 * Plans the calls and makes the system's pending notifications match the plan. It never rejects: a
 * failure is shown on the Calls screen, and the next run repeats what is missing.
 */
export function reconcileSchedule(): AppThunk<Promise<void>> {
  return (dispatch, getState, { getTaskQueue }) => {
    // The screen shows the new plan at once, without waiting for the queue.
    if (getState().delivery.permission === "granted") dispatch(updatePlan());

    return getTaskQueue(NOTIFICATION_QUEUE)(async () => {
      const hasSucceeded = await dispatch(synchronizeWithSystem()).catch(() => false);
      dispatch(deliveryChanged({ hasFailed: !hasSucceeded }));
    });
  };
}
