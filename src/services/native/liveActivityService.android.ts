import type { LiveActivityService } from "@/src/services/liveActivityService";

/** On Android, the audio player's media notification shows the session on the lock screen. */
export function createLiveActivityService(): LiveActivityService {
  return { show: async () => {}, end: async () => {} };
}
