import { getActiveIntervals, loadFocusModule } from "@/modules/focus";
import type { FocusService } from "@/src/services/focusService";

export function createFocusService(): FocusService {
  const focusModule = loadFocusModule();

  return {
    async isDoNotDisturbOn(channelId) {
      return (await focusModule.isChannelSuppressed?.(channelId).catch(() => false)) ?? false;
    },
    async getFocusIntervals() {
      const entries = await focusModule.getFocusLog?.().catch(() => []);
      return getActiveIntervals(entries ?? []);
    },
  };
}
