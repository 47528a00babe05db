import { SECOND_MS } from "@/src/constants/time";

import { type Playback, STATUS_INTERVAL_MS } from "./playback";

/** Runs a session without audio. The interval only reports the position and never advances it. */
export function createSilentPlayback(
  startPosition: number,
  getMonotonicTime: () => number,
  onProgress: () => void,
): Playback {
  let pausedPosition = startPosition;
  let resumedAt: number | null = null;
  let interval: ReturnType<typeof setInterval> | undefined;

  function getPosition(): number {
    if (resumedAt === null) return pausedPosition;
    return pausedPosition + (getMonotonicTime() - resumedAt) / SECOND_MS;
  }

  function pause(): void {
    pausedPosition = getPosition();
    resumedAt = null;
    clearInterval(interval);
  }

  return {
    hasSound: false,
    getProgress: () => ({ position: getPosition(), isAdvancing: resumedAt !== null }),
    play() {
      pause();
      resumedAt = getMonotonicTime();
      interval = setInterval(onProgress, STATUS_INTERVAL_MS);
    },
    pause,
    release: pause,
  };
}
