import { preload } from "expo-audio";

import type { AudioBackend } from "@/src/services/common/audio/audioBackend";
import { createExpoAudioBackend } from "@/src/services/common/audio/expoAudioBackend";
import { SOUND_ASSETS } from "@/src/services/common/audio/soundAssets";
import type { CachedTrack, TrackStore } from "@/src/services/common/audio/trackCache";

function createBlobStore(): TrackStore {
  const tracks = new Set<CachedTrack>();
  return {
    listTracks: () => [...tracks],
    writeTrack(name, chunks) {
      const blob = new Blob(chunks, { type: "audio/wav" });
      const uri = URL.createObjectURL(blob);
      tracks.add({ name, uri, byteCount: blob.size });
      return uri;
    },
    deleteTrack(track) {
      URL.revokeObjectURL(track.uri);
      tracks.delete(track);
    },
  };
}

async function readBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export function createAudioBackend(): Promise<AudioBackend> {
  // A browser starts its audio system with the first sound that it loads, which delays that sound.
  void preload(SOUND_ASSETS.shortMeow);
  const trackStore = createBlobStore();
  return createExpoAudioBackend({ resumesAfterInterruption: false, trackStore, readBytes });
}
