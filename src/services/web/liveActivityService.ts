import type { LiveActivityService } from "@/src/services/liveActivityService";

export function createLiveActivityService(): LiveActivityService {
  return {};
}
