import { BOX_BREATHING, FOUR_SEVEN_EIGHT, LONG_EXHALE } from "./patterns";

export const QUICK_PRESET_IDS = ["beforeCall", "cantSleep", "screenBreak", "betweenTasks"] as const;

export type QuickPresetId = (typeof QUICK_PRESET_IDS)[number];

interface QuickPreset {
  title: string;
  guidance: string;
  patternId: string;
}

export const QUICK_PRESETS: Record<QuickPresetId, QuickPreset> = {
  beforeCall: {
    title: "Before a call",
    guidance: "Feet on the floor. The call can wait a minute.",
    patternId: BOX_BREATHING.id,
  },
  cantSleep: {
    title: "Can't sleep",
    guidance: "Nothing to solve. Let the bed hold you.",
    patternId: FOUR_SEVEN_EIGHT.id,
  },
  screenBreak: {
    title: "Screen break",
    guidance: "Look far away, or close your eyes.",
    patternId: LONG_EXHALE.id,
  },
  betweenTasks: {
    title: "Between tasks",
    guidance: "Put the last thing down before the next.",
    patternId: LONG_EXHALE.id,
  },
};
