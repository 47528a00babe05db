import { DAY_MS, SECOND_MS } from "@/src/constants/time";
import { getDateKey, shiftDay } from "@/src/lib/localTime";
import { type Call, createCall } from "@/src/lib/records/call";

import { getCallState, isUpcoming } from "./callState";
import { getCallDay, getCallWindow } from "./callWindow";
import { getScheduleError } from "./schedule";
import { getSlots, hasCallInSlot, MIN_GAP_MS, type Slot, type SlotRules } from "./slots";

const RETENTION_MS = 30 * DAY_MS;
const RESERVED_SNOOZE_COUNT = 2;
const FINAL_NOTIFICATION_COUNT = 1;

/** The system refuses a trigger in the past, so a new call must leave time to schedule it. */
const SCHEDULING_MARGIN_MS = 10 * SECOND_MS;

export interface PlanRequest {
  calls: readonly Call[];
  /** `null` plans no slots, as when notifications are not allowed. */
  rules: SlotRules | null;
  /** The date key of a day without further calls. */
  pausedDay: string | null;
  pendingLimit: number;
  now: number;
  createId: () => string;
}

export interface CallPlan {
  /** Past and upcoming calls, in ascending order. An unchanged call keeps its identity. */
  calls: Call[];
  /** The first slot beyond the pending limit, which the final notification takes. */
  finalTime: number | null;
}

function settleCall(call: Call, now: number): Call {
  const state = getCallState(call, now);
  return state === call.state ? call : { ...call, state };
}

/** Returns the call for `slot`, or `null` if the slot has passed. */
function getSlotCall(slot: Slot, earliestTime: number, request: PlanRequest): Call | null {
  const { baseTime, usualAnswerMinute } = slot;
  const plannedCall = request.calls.find((call) => call.baseTime === baseTime);
  // A planned call still comes if it was delayed, or if adaptive timing moved its slot into the past.
  if (slot.time < request.now + SCHEDULING_MARGIN_MS) return plannedCall ?? null;

  const scheduledAt = Math.max(slot.time, earliestTime);
  const fields = { scheduledAt, baseTime, usualAnswerMinute };
  if (plannedCall?.state !== "scheduled") return createCall({ id: request.createId(), ...fields });
  const isUnchanged =
    plannedCall.scheduledAt === scheduledAt && plannedCall.usualAnswerMinute === usualAnswerMinute;
  return isUnchanged ? plannedCall : { ...plannedCall, ...fields };
}

/** Returns `count` upcoming calls. It terminates because a valid schedule has a call each week. */
function getUpcomingCalls(rules: SlotRules, count: number, request: PlanRequest): Call[] {
  const { calls, pausedDay, now } = request;
  const pastCalls = calls.filter((call) => call.snoozeOf === null && !isUpcoming(call, now));
  let previousTime = pastCalls.findLast((call) => call.scheduledAt <= now)?.scheduledAt ?? 0;

  const upcomingCalls: Call[] = [];
  let day = getCallDay(rules.schedule, now);
  for (; upcomingCalls.length < count; day = shiftDay(day, 1)) {
    const callWindow = getCallWindow(rules.schedule, day);
    if (!callWindow || (pausedDay !== null && getDateKey(day) === pausedDay)) continue;
    for (const slot of getSlots(rules, day)) {
      if (hasCallInSlot(pastCalls, slot)) continue;

      const call = getSlotCall(slot, previousTime + MIN_GAP_MS, request);
      if (!call || call.scheduledAt >= callWindow.end) continue;
      upcomingCalls.push(call);
      previousTime = call.scheduledAt;
    }
  }
  return upcomingCalls.slice(0, count);
}

/** Replaces the upcoming calls with those of `rules`. Past calls and pending snoozes stay. */
export function planCalls(request: PlanRequest): CallPlan {
  const { rules, pendingLimit, now } = request;
  const keptCalls = request.calls
    .filter((call) => call.scheduledAt >= now - RETENTION_MS)
    .filter((call) => call.snoozeOf !== null || !isUpcoming(call, now))
    .map((call) => settleCall(call, now));
  if (!rules || getScheduleError(rules.schedule)) return { calls: keptCalls, finalTime: null };

  // A due call without a reported delivery can still be pending: an inexact alarm is late.
  const keptPendingCount = keptCalls.filter(
    ({ state, deliveredAt }) => state === "scheduled" || (state === "delivered" && !deliveredAt),
  ).length;
  const count = pendingLimit - Math.max(RESERVED_SNOOZE_COUNT, keptPendingCount);
  const upcomingCalls = getUpcomingCalls(rules, count, request);
  const [finalCall] = upcomingCalls.splice(-FINAL_NOTIFICATION_COUNT);

  return {
    calls: [...keptCalls, ...upcomingCalls].sort(compareCalls),
    finalTime: finalCall?.scheduledAt ?? null,
  };
}

export function compareCalls(left: Call, right: Call): number {
  return left.scheduledAt - right.scheduledAt;
}
