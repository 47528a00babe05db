import type { AmbientSound } from "./sounds";

export const AMBIENT_SOUND_LABELS: Record<AmbientSound, string> = {
  rain: "Rain",
  fireplace: "Fireplace",
  crickets: "Crickets",
  forest: "Forest",
  stream: "Stream",
  softMusic: "Soft music",
  whiteNoise: "White noise",
};
