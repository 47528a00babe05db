/** The scene is drawn in the coordinates of a 390 by 844 point phone. */
const DESIGN_HEIGHT = 844;
/** The cushion with a small margin. A narrower view scales the scene down to keep it whole. */
const MIN_DESIGN_WIDTH = 340;
/** The share of any spare height that goes above the scene. */
const SPARE_SKY_SHARE = 0.6;

export interface SeaLayout {
  width: number;
  height: number;
  /** Points per design unit. */
  scale: number;
  /** Where the design's y = 0 lies. */
  top: number;
}

export function getSeaLayout(width: number, height: number): SeaLayout {
  const scale = Math.min(height / DESIGN_HEIGHT, width / MIN_DESIGN_WIDTH);
  return { width, height, scale, top: (height - DESIGN_HEIGHT * scale) * SPARE_SKY_SHARE };
}
