import type { FocusService } from "@/src/services/focusService";

/** A browser does not expose the system's focus state. */
export function createFocusService(): FocusService {
  return {
    isDoNotDisturbOn: async () => false,
    getFocusIntervals: async () => [],
  };
}
