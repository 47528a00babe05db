import { MINUTE_MS } from "@/src/constants/time";
import { getDateKey } from "@/src/lib/localTime";
import { createRandom, hashText } from "@/src/lib/random";
import type { Call } from "@/src/lib/records/call";
import type { Schedule } from "@/src/lib/records/callSettings";

import { getAdaptiveShift } from "./adaptiveTiming";
import { getCallWindow, getMinuteOfDay, isInRange, type TimeRange } from "./callWindow";
import { MIN_GAP_MINUTES } from "./schedule";

const MAX_JITTER_MINUTES = 10;

export const MIN_GAP_MS = MIN_GAP_MINUTES * MINUTE_MS;

export interface SlotRules {
  schedule: Schedule;
  /** Seeds the jitter, together with the date. */
  installId: string;
  /** The minutes of day that slots move toward. Empty without adaptive timing. */
  answerMinutes: readonly number[];
}

export interface Slot {
  /** One of the equal parts of the window. */
  part: TimeRange;
  /** The middle of `part`, in whole minutes. */
  baseTime: number;
  time: number;
  usualAnswerMinute: number | null;
}

/** A call that was planned under earlier settings belongs to the slot whose part contains it. */
export function hasCallInSlot(calls: readonly Call[], { part }: Slot): boolean {
  return calls.some(({ baseTime }) => baseTime !== null && isInRange(baseTime, part));
}

/** Returns the slots of the window that starts on `day`, in ascending order. */
export function getSlots({ schedule, installId, answerMinutes }: SlotRules, day: number): Slot[] {
  const callWindow = getCallWindow(schedule, day);
  if (!callWindow) return [];

  const { start, end } = callWindow;
  // Daylight saving can shorten the window until fewer than `perDay` calls fit.
  const slotCount = Math.min(schedule.perDay, Math.floor((end - start) / MIN_GAP_MS));
  const partMs = (end - start) / slotCount;
  const random = createRandom(hashText(`${installId}/${getDateKey(day)}`));

  const slots: Slot[] = [];
  let earliestTime = start;
  for (let index = 0; index < slotCount; index++) {
    const part = { start: start + index * partMs, end: start + (index + 1) * partMs };
    const baseTime = start + Math.floor(((index + 0.5) * partMs) / MINUTE_MS) * MINUTE_MS;
    const jitterMinutes = Math.floor(random() * (2 * MAX_JITTER_MINUTES + 1)) - MAX_JITTER_MINUTES;
    const shift = getAdaptiveShift(getMinuteOfDay(baseTime), answerMinutes);

    const preferredTime = baseTime + (shift?.shiftMinutes ?? jitterMinutes) * MINUTE_MS;
    const latestTime = end - MINUTE_MS - (slotCount - 1 - index) * MIN_GAP_MS;
    const time = Math.min(Math.max(preferredTime, earliestTime), latestTime);

    slots.push({ part, baseTime, time, usualAnswerMinute: shift?.usualAnswerMinute ?? null });
    earliestTime = time + MIN_GAP_MS;
  }
  return slots;
}
