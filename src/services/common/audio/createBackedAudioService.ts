import type { AudioService, TrackStatus } from "@/src/services/audioService";

import type { AudioBackend } from "./audioBackend";
import { type PreviewRun, startPreviewRun } from "./previewRun";
import { startTrackRun, type TrackRun } from "./trackRun";

/** `loadBackend` runs on first use, which keeps expo-audio and the renderer out of start-up. */
export function createBackedAudioService(
  loadBackend: () => Promise<AudioBackend>,
  getMonotonicTime: () => number,
): AudioService {
  const listeners = new Set<(status: TrackStatus) => void>();
  let backend: AudioBackend | undefined;
  let trackRun: TrackRun | undefined;
  let previewRun: PreviewRun | undefined;

  async function getBackend(): Promise<AudioBackend> {
    const loadedBackend = backend ?? (await loadBackend());
    // Of two concurrent loads the first is kept, so that there is one track cache.
    backend ??= loadedBackend;
    return backend;
  }

  function stopAll(): void {
    trackRun?.stop();
    previewRun?.stop();
  }

  return {
    async prepareTrack(plan) {
      try {
        await (await getBackend()).getTrackUri(plan);
      } catch {
        // `playTrack` tries again, and tells the user if that fails too.
      }
    },
    playTrack(request) {
      stopAll();
      const onStatus = (status: TrackStatus): void =>
        listeners.forEach((listener) => listener(status));
      trackRun = startTrackRun({ request, getBackend, getMonotonicTime, onStatus });
    },
    pauseTrack: () => trackRun?.pause(),
    resumeTrack: () => trackRun?.resume(),
    stopTrack: () => trackRun?.stop(),
    refreshTrackStatus: () => trackRun?.refreshStatus(),
    onTrackStatus(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    playPreview(sound) {
      stopAll();
      previewRun = startPreviewRun(sound, getBackend);
      return previewRun.completion;
    },
    stopPreview: () => previewRun?.stop(),
  };
}
