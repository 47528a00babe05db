import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { createTaskQueue } from "@/src/lib/createTaskQueue";
import type { KeepAwakeService } from "@/src/services/keepAwakeService";

const TAG = "session";

export function createKeepAwakeService(): KeepAwakeService {
  // A deactivation that overtook its activation would leave the screen on.
  const enqueue = createTaskQueue();

  async function applyState(isActive: boolean): Promise<void> {
    // A browser refuses the lock in a hidden tab, and deactivating an inactive tag throws.
    await deactivateKeepAwake(TAG).catch(() => {});
    if (isActive) await activateKeepAwakeAsync(TAG).catch(() => {});
  }

  return { setIsActive: (isActive) => void enqueue(() => applyState(isActive)) };
}
