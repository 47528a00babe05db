export const SCREEN_PADDING = 20;
export const CARD_PADDING = 16;
export const GAP = 12;
export const SMALL_GAP = 8;

export const RADIUS = { chip: 16, card: 22, sheet: 28, pill: 999 };

export const TOUCH_TARGET = 48;

/** From this window width, the tabs become a rail and screens use two columns. */
export const WIDE_LAYOUT_WIDTH = 840;
export const COLUMN_MAX_WIDTH = 640;
