import type { FakeClock } from "./fakeClock";
import type { AudioService } from "@/src/services/audioService";

export function createFakeAudio(_clock: FakeClock): AudioService {
  return {};
}
