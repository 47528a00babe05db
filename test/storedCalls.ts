import { randomUUID } from "node:crypto";

import { type Call, createCall } from "@/src/lib/records/call";
import { type CallSettings, DEFAULT_CALL_SETTINGS } from "@/src/lib/records/callSettings";
import type { StoredState } from "@/src/store/persistence/storedState";

import { createOnboardedState } from "./storedState";

/** Creates a call at `time`, an ISO date with a UTC offset. */
export function createCallAt(time: string, fields: Partial<Call> = {}): Call {
  const scheduledAt = Date.parse(time);
  return createCall({ id: randomUUID(), scheduledAt, baseTime: scheduledAt, ...fields });
}

/** Creates a call that was answered when it came, at the local time that `time` spells. */
export function createAnsweredCall(time: string): Call {
  const answeredMinute = Number(time.slice(11, 13)) * 60 + Number(time.slice(14, 16));
  return createCallAt(time, { state: "answered", answeredAt: Date.parse(time), answeredMinute });
}

export function createCallState(
  settings: Partial<CallSettings>,
  calls: Call[] = [],
  overrides: StoredState = {},
): StoredState {
  return createOnboardedState({
    callSettings: { ...DEFAULT_CALL_SETTINGS, ...settings },
    calls: { items: calls, pausedDay: null, respondedIds: [] },
    ...overrides,
  });
}
