import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { BreathCue, HapticsService } from "@/src/services/hapticsService";

const PULSE_INTERVAL_MS = 160;

/** The cues differ in pulse count, which is easier to tell apart than strength. */
const CUE_PULSES: Record<BreathCue, ImpactFeedbackStyle[]> = {
  inhale: [ImpactFeedbackStyle.Light, ImpactFeedbackStyle.Medium],
  exhale: [ImpactFeedbackStyle.Soft],
  finished: [ImpactFeedbackStyle.Soft, ImpactFeedbackStyle.Soft, ImpactFeedbackStyle.Soft],
};

function playPulse(style: ImpactFeedbackStyle): void {
  // It rejects on a device without a vibrator, where the sound and the glow remain.
  impactAsync(style).catch(() => {});
}

export function createHapticsService(): HapticsService {
  return {
    playCue(cue) {
      CUE_PULSES[cue].forEach((style, index) => {
        setTimeout(playPulse, index * PULSE_INTERVAL_MS, style);
      });
    },
  };
}
