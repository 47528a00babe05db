import type { Pattern, PhaseDurations } from "@/src/lib/records/pattern";

function createBuiltInPattern(id: string, name: string, durations: PhaseDurations): Pattern {
  return { id, name, ...durations, builtIn: true, deleted: false, updatedAt: 0 };
}

// Stored sessions refer to these ids, so they never change.
export const LONG_EXHALE = createBuiltInPattern(
  "00000000-0000-4000-8000-000000000001",
  "Long exhale",
  { inhale: 4, hold: 0, exhale: 6, hold2: 0 },
);
export const BOX_BREATHING = createBuiltInPattern(
  "00000000-0000-4000-8000-000000000002",
  "Box breathing",
  { inhale: 4, hold: 4, exhale: 4, hold2: 4 },
);
export const FOUR_SEVEN_EIGHT = createBuiltInPattern(
  "00000000-0000-4000-8000-000000000003",
  "4-7-8",
  { inhale: 4, hold: 7, exhale: 8, hold2: 0 },
);

export const BUILT_IN_PATTERNS = [LONG_EXHALE, BOX_BREATHING, FOUR_SEVEN_EIGHT];
