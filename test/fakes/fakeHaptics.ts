import type { BreathCue } from "@/src/services/hapticsService";

export function createFakeHaptics() {
  const playedCues: BreathCue[] = [];
  return { playedCues, playCue: (cue: BreathCue) => void playedCues.push(cue) };
}
