import { HOUR_MS, MINUTE_MS } from "@/src/constants/time";
import type { Call, CallState } from "@/src/lib/records/call";

export const ANSWER_TIMEOUT_MS = HOUR_MS;
export const SNOOZE_MS = 10 * MINUTE_MS;

/** Counts from the real delivery where it is known, because an inexact alarm can be late. */
function hasTimedOut(call: Call, now: number): boolean {
  return now >= (call.deliveredAt ?? call.scheduledAt) + ANSWER_TIMEOUT_MS;
}

/** Derives "delivered" and "missed" from `now`, because no timer runs while the app is closed. */
export function getCallState(call: Call, now: number): CallState {
  if (call.state === "answered" || call.state === "snoozed") return call.state;
  // Also true for a call that seemed past while the device's clock was wrong.
  if (now < call.scheduledAt) return "scheduled";
  if (call.state === "missed" || call.state === "held") return call.state;
  return hasTimedOut(call, now) ? "missed" : "delivered";
}

export function isUpcoming(call: Call, now: number): boolean {
  return getCallState(call, now) === "scheduled";
}

/** Returns whether an answer or a snooze at `now` changes the state of `call`. */
export function isAnswerable(call: Call, now: number): boolean {
  return ["scheduled", "delivered", "held"].includes(call.state) && !hasTimedOut(call, now);
}

/**
 * Moves a call that has fired before its `scheduledAt` to `now`. iOS keeps a trigger's wall-clock
 * time, so this happens after eastward travel.
 */
export function correctEarlyCall(call: Call, now: number): Call {
  const earlyMs = call.scheduledAt - now;
  if (earlyMs <= 0) return call;
  const baseTime = call.baseTime === null ? null : call.baseTime - earlyMs;
  return { ...call, scheduledAt: now, baseTime };
}
