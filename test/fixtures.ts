import { randomUUID } from "node:crypto";

import { DEFAULT_APPEARANCE } from "@/src/constants/appearance";
import { LONG_EXHALE } from "@/src/constants/patterns";
import type { Cat } from "@/src/lib/records/cat";
import type { Feeling, FeelingValue } from "@/src/lib/records/feeling";
import type { Pattern } from "@/src/lib/records/pattern";
import type { RecordSet } from "@/src/lib/records/recordSet";
import type { Session } from "@/src/lib/records/session";

/** Monday 11 January 2027, 08:00 in Berlin. */
export const TEST_START_TIME = Date.parse("2027-01-11T08:00:00+01:00");

export function createCat(overrides: Partial<Cat> = {}): Cat {
  return {
    id: randomUUID(),
    name: "Miso",
    ...DEFAULT_APPEARANCE,
    purrAfterBreath: false,
    createdAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
    ...overrides,
  };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    kind: "threeBreaths",
    quickPreset: null,
    patternId: LONG_EXHALE.id,
    startedAt: TEST_START_TIME,
    utcOffsetMinutes: 60,
    durationSec: 30,
    completed: true,
    source: "home",
    callId: null,
    savedToHealth: false,
    updatedAt: overrides.startedAt ?? TEST_START_TIME,
    ...overrides,
  };
}

export function createFeeling(session: Session, value: FeelingValue = "softer"): Feeling {
  const at = session.startedAt + session.durationSec * 1000;
  return { sessionId: session.id, value, at, updatedAt: at };
}

export function createPattern(overrides: Partial<Pattern> = {}): Pattern {
  return {
    id: randomUUID(),
    name: "Slow tide",
    inhale: 4,
    hold: 2,
    exhale: 7,
    hold2: 1,
    builtIn: false,
    deleted: false,
    updatedAt: TEST_START_TIME,
    ...overrides,
  };
}

export function createRecordSet(overrides: Partial<RecordSet> = {}): RecordSet {
  return { cat: null, patterns: [], sessions: [], feelings: [], letters: [], ...overrides };
}
