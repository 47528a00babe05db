import type { Call, CallState } from "@/src/lib/records/call";

import { getCallState } from "./callState";
import { getCallDayRange, isInRange } from "./callWindow";
import { getSlots, hasCallInSlot, type SlotRules } from "./slots";

/** Why the remaining slots of a day have no calls. */
type Suspension = "paused" | "off";

export type AgendaStatus = CallState | Suspension | "earlier";

/** A call, or a slot without one. */
export interface AgendaEntry {
  /** The call's id, or a key for the slot. */
  id: string;
  time: number;
  status: AgendaStatus;
  usualAnswerMinute: number | null;
}

interface AgendaRequest {
  calls: readonly Call[];
  rules: SlotRules;
  day: number;
  suspension: Suspension | null;
  now: number;
}

/** Returns what the user sees for `day`, in ascending order. */
export function getAgenda({ calls, rules, day, suspension, now }: AgendaRequest): AgendaEntry[] {
  const dayRange = getCallDayRange(rules.schedule, day);
  const dayCalls = calls.filter((call) => isInRange(call.scheduledAt, dayRange));
  const entries = dayCalls.map((call): AgendaEntry => ({
    id: call.id,
    time: call.scheduledAt,
    status: getCallState(call, now),
    usualAnswerMinute: call.usualAnswerMinute,
  }));

  const emptySlots = getSlots(rules, day).filter((slot) => !hasCallInSlot(dayCalls, slot));
  for (const { time } of emptySlots) {
    const slotStatus = time <= now ? "earlier" : suspension;
    if (slotStatus)
      entries.push({ id: `${time}`, time, status: slotStatus, usualAnswerMinute: null });
  }
  return entries.sort((left, right) => left.time - right.time);
}
