import type { BackgroundTaskService } from "@/src/services/backgroundTaskService";

/** A browser runs nothing while the app is closed. */
export function createBackgroundTaskService(): BackgroundTaskService {
  return { register: () => {} };
}
