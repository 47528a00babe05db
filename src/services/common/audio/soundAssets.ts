import type { SessionSources } from "@/src/lib/audio/renderSessionTrack";
import type { PreviewSound } from "@/src/services/audioService";

export const SOUND_ASSETS: Record<PreviewSound, number> = {
  sleepyPurr: require("@/assets/sounds/calls/sleepy_purr.wav"),
  softPurr: require("@/assets/sounds/calls/soft_purr.wav"),
  meow: require("@/assets/sounds/calls/meow.wav"),
  shortMeow: require("@/assets/sounds/calls/short_meow.wav"),
  rain: require("@/assets/sounds/ambient/rain.wav"),
  fireplace: require("@/assets/sounds/ambient/fireplace.wav"),
  crickets: require("@/assets/sounds/ambient/crickets.wav"),
  forest: require("@/assets/sounds/ambient/forest.wav"),
  stream: require("@/assets/sounds/ambient/stream.wav"),
  softMusic: require("@/assets/sounds/ambient/soft_music.wav"),
  whiteNoise: require("@/assets/sounds/ambient/white_noise.wav"),
};

export const SESSION_SOURCE_ASSETS: Record<keyof SessionSources, number> = {
  darkWave: require("@/assets/sounds/session/wave_dark.wav"),
  brightWave: require("@/assets/sounds/session/wave_bright.wav"),
  purr: require("@/assets/sounds/session/purr.wav"),
};
