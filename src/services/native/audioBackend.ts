import { File } from "expo-file-system";

import type { AudioBackend } from "@/src/services/common/audio/audioBackend";
import { createExpoAudioBackend } from "@/src/services/common/audio/expoAudioBackend";

import { createTrackFileStore } from "./trackFileStore";

export function createAudioBackend(): Promise<AudioBackend> {
  return createExpoAudioBackend({
    resumesAfterInterruption: true,
    trackStore: createTrackFileStore(),
    readBytes: (uri) => new File(uri).bytes(),
  });
}
