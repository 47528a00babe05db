import type { FeelingValue } from "@/src/lib/records/feeling";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";
import type { Session } from "@/src/lib/records/session";

import { createFeeling, createSession } from "./fixtures";

/** `wallClock`, such as `2027-01-04T10:00`, is read at `utcOffsetMinutes`, which defaults to 60. */
export function createEntry(
  wallClock: string,
  value: FeelingValue | null = "softer",
  overrides: Partial<Session> = {},
): HistoryEntry {
  const startedAt = Date.parse(`${wallClock}Z`) - (overrides.utcOffsetMinutes ?? 60) * 60_000;
  const session = createSession({ startedAt, ...overrides });
  return { session, feeling: value && createFeeling(session, value) };
}

/** One entry at `wallClock` for each of `values`. */
export function createEntries(
  wallClock: string,
  values: (FeelingValue | null)[],
  overrides: Partial<Session> = {},
): HistoryEntry[] {
  return values.map((value) => createEntry(wallClock, value, overrides));
}
