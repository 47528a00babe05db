import type { LiveActivityService } from "@/src/services/liveActivityService";

export function createFakeLiveActivity(): LiveActivityService {
  return {};
}
