export type KeepAwakeService = object;
