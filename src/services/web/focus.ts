import type { FocusService } from "@/src/services/focus";

/** A browser does not expose the system's focus state. */
export function createWebFocusService(): FocusService {
  return {
    isDoNotDisturbOn: async () => false,
    getFocusIntervals: async () => [],
  };
}
