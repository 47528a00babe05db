export type HapticsService = object;
