/** The maximum length of a cat's or a pattern's name, in Unicode code points. */
export const MAX_NAME_LENGTH = 20;

export const MIN_BREATH_SECONDS = 2;
export const MAX_PHASE_SECONDS = 10;

export const MIN_WIND_DOWN_MINUTES = 3;
export const MAX_WIND_DOWN_MINUTES = 15;
export const DEFAULT_WIND_DOWN_MINUTES = 5;

export const MIN_CALLS_PER_DAY = 1;
export const MAX_CALLS_PER_DAY = 12;
