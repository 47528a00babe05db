import type { LiveActivityService } from "@/src/services/liveActivityService";

/** A browser has no Live Activities. */
export function createLiveActivityService(): LiveActivityService {
  return { show: async () => {}, end: async () => {} };
}
