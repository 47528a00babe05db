import { CAT_ASPECT_RATIO, type Frame } from "./catGeometry";

// In pixels of the room image.
const IMAGE_WIDTH = 1600;
const IMAGE_HEIGHT = 1400;
const PLAIN_WALL_HEIGHT = 330;
const MIN_VISIBLE_WIDTH = 1000;
const CAT_WIDTH = 860;
const CAT_BOTTOM_MARGIN = 103;

/** In points. A sheet may cover this much of the room's bottom edge without touching the cushion. */
const SHEET_CLEARANCE = 32;

export interface Size {
  width: number;
  height: number;
}

interface RoomLayout {
  image: Frame;
  cat: Frame;
  /** The height to fill with the wall colour; 0 if the image's own wall is tall enough. */
  wallExtensionHeight: number;
}

/**
 * Centres the image on the container's bottom edge, always covering its width. The top
 * `wallHeight` points stay plain wall, and the cat shrinks if the remaining height requires it.
 */
export function getRoomLayout({ width, height }: Size, wallHeight: number): RoomLayout {
  const preferredScale = Math.min(
    height / IMAGE_HEIGHT,
    width / MIN_VISIBLE_WIDTH,
    (height - wallHeight) / (IMAGE_HEIGHT - PLAIN_WALL_HEIGHT),
  );
  const scale = Math.max(preferredScale, width / IMAGE_WIDTH);
  const image = {
    left: (width - IMAGE_WIDTH * scale) / 2,
    top: height - IMAGE_HEIGHT * scale,
    width: IMAGE_WIDTH * scale,
    height: IMAGE_HEIGHT * scale,
  };

  const maxCatBottom = height - SHEET_CLEARANCE;
  const maxCatHeight = Math.max(maxCatBottom - wallHeight, 0);
  const catHeight = Math.min((CAT_WIDTH * scale) / CAT_ASPECT_RATIO, maxCatHeight);
  const preferredCatBottom = Math.max(height - CAT_BOTTOM_MARGIN * scale, wallHeight + catHeight);
  const catBottom = Math.min(preferredCatBottom, maxCatBottom);
  const catWidth = catHeight * CAT_ASPECT_RATIO;
  const cat = {
    left: (width - catWidth) / 2,
    top: catBottom - catHeight,
    width: catWidth,
    height: catHeight,
  };

  const isWallCovered = Math.round(image.top + PLAIN_WALL_HEIGHT * scale) < Math.round(wallHeight);
  return { image, cat, wallExtensionHeight: isWallCovered ? wallHeight : Math.max(image.top, 0) };
}
