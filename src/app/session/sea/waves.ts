import type { Wave } from "./WaveLayer";

export const BACK_WAVE: Wave = {
  source: require("@/assets/images/sea/wave-back.webp"),
  waterColor: "#1D4874",
  exhaledTop: 502,
  inhaleLift: 34,
  driftSeconds: 140,
  driftDirection: "normal",
};

export const MIDDLE_WAVE: Wave = {
  source: require("@/assets/images/sea/wave-middle.webp"),
  waterColor: "#1D4C6C",
  exhaledTop: 586,
  inhaleLift: 45,
  driftSeconds: 90,
  driftDirection: "reverse",
};

export const FRONT_WAVE: Wave = {
  source: require("@/assets/images/sea/wave-front.webp"),
  waterColor: "#13263F",
  exhaledTop: 660,
  inhaleLift: 24,
  driftSeconds: 60,
  driftDirection: "normal",
};
