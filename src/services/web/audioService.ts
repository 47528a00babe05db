import type { AudioService } from "@/src/services/audioService";

export function createAudioService(): AudioService {
  return {};
}
