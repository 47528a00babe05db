import { LONG_EXHALE } from "@/src/constants/patterns";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";
import { createThreeBreathPlan } from "@/src/lib/breathing/sessionPlan";

import { TEST_START_TIME } from "./fixtures";

/** Three long-exhale breaths that have just started, as storage holds them. */
export function createActiveSession(overrides: Partial<ActiveSession> = {}): ActiveSession {
  return {
    id: "22222222-2222-4222-8222-222222222222",
    kind: "threeBreaths",
    quickPreset: null,
    patternId: LONG_EXHALE.id,
    source: "home",
    callId: null,
    startedAt: TEST_START_TIME,
    utcOffsetMinutes: 60,
    plan: createThreeBreathPlan(LONG_EXHALE, false),
    ambientSound: null,
    isPaused: false,
    hasSound: true,
    position: 0,
    expectedEndAt: TEST_START_TIME + 32_000,
    completedAt: null,
    ...overrides,
  };
}
