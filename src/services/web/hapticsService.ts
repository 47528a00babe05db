import type { HapticsService } from "@/src/services/hapticsService";

export function createHapticsService(): HapticsService {
  return { playCue() {} };
}
