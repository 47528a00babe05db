import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";

import { MINUTE_MS } from "@/src/constants/time";
import { getRecentAnswerMinutes } from "@/src/lib/calls/adaptiveTiming";
import { getAgenda } from "@/src/lib/calls/agenda";
import { getCallState, isUpcoming } from "@/src/lib/calls/callState";
import { getCallDay } from "@/src/lib/calls/callWindow";
import type { NotificationOptions } from "@/src/lib/calls/notifications";
import type { SlotRules } from "@/src/lib/calls/slots";
import { hasSameItems } from "@/src/lib/hasSameItems";
import { getDateKey } from "@/src/lib/localTime";
import type { Call } from "@/src/lib/records/call";
import { selectCatName, selectNow } from "@/src/store/selectors/common";
import { selectCallSettings } from "@/src/store/selectors/effectiveSettings";
import { selectSessionEndTime } from "@/src/store/session/selectors";
import type { RootState } from "@/src/store/types";

/** Covers a late start of the track and the purr that fades out after Wind down. */
const SESSION_MARGIN_MS = 2 * MINUTE_MS;

/** The default cache would keep a result for each value of `selectNow`. */
const createTimeSelector = createSelectorCreator(lruMemoize);

function selectCalls(state: RootState): Call[] {
  return state.calls.items;
}

export function selectCall(state: RootState, id: string): Call | undefined {
  return selectCalls(state).find((call) => call.id === id);
}

export function selectIsPermissionMissing({ delivery: { permission } }: RootState): boolean {
  return permission !== null && permission !== "granted";
}

/** The day whose calls are "today's": the previous one while its window is still open. */
export const selectCallDay = createTimeSelector(
  [selectCallSettings, selectNow, (state: RootState) => state.environment.timeZone],
  (settings, now) => getCallDay(settings, now),
);

export const selectSlotRules = createTimeSelector(
  [selectCallSettings, selectCalls, selectCallDay, (state: RootState) => state.install?.id ?? ""],
  (settings, calls, day, installId): SlotRules => ({
    schedule: settings,
    installId,
    answerMinutes: settings.adaptive ? getRecentAnswerMinutes(calls, day) : [],
  }),
);

/** The times of the calls that will fire, in ascending order. */
export const selectUpcomingCallTimes = createTimeSelector(
  [selectCalls, selectNow],
  (calls, now) => calls.filter((call) => isUpcoming(call, now)).map((call) => call.scheduledAt),
  { memoizeOptions: { resultEqualityCheck: hasSameItems } },
);

export const selectToday = createTimeSelector(
  [
    selectCalls,
    selectSlotRules,
    selectCallDay,
    selectNow,
    (state: RootState) => state.calls.pausedDay,
    selectIsPermissionMissing,
  ],
  (calls, rules, day, now, pausedDay, isPermissionMissing) => {
    const isPaused = pausedDay === getDateKey(day);
    const pausedSuspension = isPaused ? "paused" : null;
    const suspension = isPermissionMissing ? "off" : pausedSuspension;
    const entries = getAgenda({ calls, rules, day, suspension, now });
    const nextCall = calls.find((call) => isUpcoming(call, now));
    const nextDay = nextCall && getCallDay(rules.schedule, nextCall.scheduledAt);

    return {
      entries,
      /** The entries of the day of `nextCall`. */
      nextDayEntries: nextDay ? getAgenda({ calls, rules, day: nextDay, suspension, now }) : [],
      /** The latest call that waits for an answer. */
      deliveredCall: calls.findLast((call) => getCallState(call, now) === "delivered"),
      nextCall,
      hasUpcomingCall: entries.some(({ status }) => status === "scheduled"),
      isPaused,
    };
  },
);

export function selectNotificationOptions(state: RootState): NotificationOptions {
  const sessionEndTime = selectSessionEndTime(state);
  return {
    catName: selectCatName(state),
    sound: state.callSettings.sound,
    timeZone: state.environment.timeZone,
    silentUntil: sessionEndTime === null ? 0 : sessionEndTime + SESSION_MARGIN_MS,
  };
}
