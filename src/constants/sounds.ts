const AUDIBLE_CALL_SOUNDS = ["sleepyPurr", "softPurr", "meow", "shortMeow"] as const;
export const CALL_SOUNDS = [...AUDIBLE_CALL_SOUNDS, "silent"] as const;

export const AMBIENT_SOUNDS = [
  "rain",
  "fireplace",
  "crickets",
  "forest",
  "stream",
  "softMusic",
  "whiteNoise",
] as const;

export type AudibleCallSound = (typeof AUDIBLE_CALL_SOUNDS)[number];
export type CallSound = (typeof CALL_SOUNDS)[number];
export type AmbientSound = (typeof AMBIENT_SOUNDS)[number];

/** File names without extension. They are also Android resource names, hence the snake case. */
export const CALL_SOUND_FILE_NAMES: Record<AudibleCallSound, string> = {
  sleepyPurr: "sleepy_purr",
  softPurr: "soft_purr",
  meow: "meow",
  shortMeow: "short_meow",
};

export const CALL_SOUND_LABELS: Record<CallSound, string> = {
  sleepyPurr: "Sleepy purr",
  softPurr: "Soft purr",
  meow: "Meow",
  shortMeow: "Short meow",
  silent: "Silent",
};
