export type BreathCue = "inhale" | "exhale" | "finished";

export interface HapticsService {
  /** Never fails: a device without haptics, or in Low Power Mode, does nothing. */
  playCue(cue: BreathCue): void;
}
