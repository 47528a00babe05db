export type HealthService = object;
