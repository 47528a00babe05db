import type { HapticsService } from "@/src/services/hapticsService";

export function createFakeHaptics(): HapticsService {
  return {};
}
