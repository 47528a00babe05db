import type { HealthService } from "@/src/services/healthService";

export function createFakeHealth(): HealthService {
  return {};
}
