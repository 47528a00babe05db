import type { PreviewSound } from "@/src/services/audioService";

import { type AudioBackend, releasePlayer } from "./audioBackend";

/** Longer than each call sound, so only ambient loops are cut short. */
const MAX_PREVIEW_SECONDS = 8;
const FADE_OUT_SECONDS = 2;

export interface PreviewRun {
  /** Settles once the player is released. */
  completion: Promise<void>;
  stop(): void;
}

export function startPreviewRun(
  sound: PreviewSound,
  getBackend: () => Promise<AudioBackend>,
): PreviewRun {
  let isStopped = false;
  let endPlayback: (() => void) | undefined;

  async function playSound(): Promise<void> {
    const backend = await getBackend();
    if (isStopped) return;

    const player = backend.createSoundPlayer(sound);
    let subscription: { remove(): void } | undefined;
    let hasPlayed = false;
    try {
      await new Promise<void>((resolve, reject) => {
        endPlayback = resolve;
        subscription = player.addListener("playbackStatusUpdate", (status) => {
          if (status.error) return reject(new Error(`Cannot play ${sound}: ${status.error}`));
          const remainingSeconds = MAX_PREVIEW_SECONDS - status.currentTime;
          const wasInterrupted = hasPlayed && !status.playing && player.paused;
          hasPlayed ||= status.playing;
          if (status.didJustFinish || wasInterrupted || remainingSeconds <= 0) return resolve();
          player.volume = Math.min(remainingSeconds / FADE_OUT_SECONDS, 1);
        });
        player.play();
      });
    } finally {
      subscription?.remove();
      releasePlayer(player);
    }
  }

  return {
    completion: playSound(),
    stop() {
      isStopped = true;
      endPlayback?.();
    },
  };
}
