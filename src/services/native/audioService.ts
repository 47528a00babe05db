import type { AudioService } from "@/src/services/audioService";
import { createBackedAudioService } from "@/src/services/common/audio/createBackedAudioService";

export function createAudioService(): AudioService {
  return createBackedAudioService(
    async () => (await import("./audioBackend")).createAudioBackend(),
    () => performance.now(),
  );
}
