import type { HealthService } from "@/src/services/healthService";

export function createHealthService(): HealthService {
  return {};
}
