export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** All layers share this canvas. Every value in this file is in its pixels. */
export const CAT_CANVAS = { width: 1200, height: 900 };
export const CAT_ASPECT_RATIO = CAT_CANVAS.width / CAT_CANVAS.height;

/** The rectangle of the canvas that each trimmed image covers. */
export const LAYER_FRAMES = {
  cushion: { left: 50, top: 563, width: 1116, height: 324 },
  body: { left: 202, top: 296, width: 816, height: 416 },
  paws: { left: 276, top: 620, width: 376, height: 112 },
  tail: { left: 620, top: 532, width: 416, height: 240 },
  head: { left: 144, top: 42, width: 616, height: 480 },
  eyes: { left: 284, top: 302, width: 328, height: 112 },
} satisfies Record<string, Frame>;

export const BODY_PIVOT = { x: 620, y: 696 };
export const TAIL_PIVOT = { x: 975, y: 590 };

// Larger movements expose the joins between layers.
export const MAX_BODY_SWELL = 0.06;
export const MAX_HEAD_LIFT = 10;
export const MAX_TAIL_DEGREES = 2;

export function scaleFrame(frame: Frame, scale: number): Frame {
  return {
    left: frame.left * scale,
    top: frame.top * scale,
    width: frame.width * scale,
    height: frame.height * scale,
  };
}
