import type { BreathPhaseName } from "@/src/lib/breathing/breathPhase";

export const PHASE_LABELS: Record<BreathPhaseName, string> = {
  leadIn: "Settle in",
  inhale: "Breathe in",
  hold: "Hold",
  exhale: "Breathe out",
  hold2: "Rest",
  finished: "",
};
