import { getTrackSeconds } from "@/src/lib/breathing/sessionPlan";
import type { TrackRequest, TrackStatus } from "@/src/services/audioService";

import { createAudiblePlayback } from "./audiblePlayback";
import type { AudioBackend } from "./audioBackend";
import type { Playback } from "./playback";
import { createSilentPlayback } from "./silentPlayback";

const START_TIMEOUT_MS = 2000;

export interface TrackRun {
  pause(): void;
  resume(): void;
  stop(): void;
  refreshStatus(): void;
}

interface TrackRunOptions {
  request: TrackRequest;
  getBackend(): Promise<AudioBackend>;
  getMonotonicTime(): number;
  onStatus(status: TrackStatus): void;
}

/** Plays one track from loading to release, and continues it silently if audio fails. */
export function startTrackRun(options: TrackRunOptions): TrackRun {
  const { request, getBackend, getMonotonicTime, onStatus } = options;
  let playback: Playback | null = null;
  let position = 0;
  let isPaused = false;
  let isStopped = false;
  let hasStartTimedOut = false;
  let startTimer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    isStopped = true;
    clearTimeout(startTimer);
    playback?.release();
    playback = null;
  }

  function refreshStatus(): void {
    if (isStopped) return;
    const progress = playback?.getProgress() ?? { position, isAdvancing: false };
    const hasSound = playback?.hasSound ?? true;
    // A player that has failed can report 0.
    position = progress.position || position;
    if (progress.isAdvancing) clearTimeout(startTimer);

    if (position >= getTrackSeconds(request.plan)) {
      onStatus({ state: "finished", position, hasSound });
      stop();
    } else if (isPaused) {
      onStatus({ state: "paused", position, hasSound });
    } else {
      onStatus({ state: progress.isAdvancing ? "playing" : "starting", position, hasSound });
    }
  }

  function pause(): void {
    isPaused = true;
    clearTimeout(startTimer);
    playback?.pause();
    refreshStatus();
  }

  function resume(): void {
    isPaused = false;
    clearTimeout(startTimer);
    if (playback) startTimer = setTimeout(handleStartTimeout, START_TIMEOUT_MS);
    try {
      playback?.play();
    } catch {
      return continueSilently();
    }
    refreshStatus();
  }

  /** A browser refuses to play without a gesture, so the first timeout waits for the user's Start. */
  function handleStartTimeout(): void {
    const progress = playback?.getProgress();
    if (progress?.isAdvancing || progress?.isLoading) return;
    if (hasStartTimedOut) return continueSilently();
    hasStartTimedOut = true;
    pause();
  }

  function setPlayback(newPlayback: Playback): void {
    playback?.release();
    playback = newPlayback;
    if (isPaused) refreshStatus();
    else resume();
  }

  function continueSilently(): void {
    if (!isStopped) setPlayback(createSilentPlayback(position, getMonotonicTime, refreshStatus));
  }

  async function loadTrack(): Promise<void> {
    const backend = await getBackend();
    const trackUri = await backend.getTrackUri(request.plan);
    if (isStopped) return;
    const events = {
      onProgress: refreshStatus,
      onExternalPause: pause,
      onExternalResume: resume,
      onError: continueSilently,
    };
    setPlayback(createAudiblePlayback(backend, request, trackUri, events));
  }

  loadTrack().catch(continueSilently);
  return { pause, resume, stop, refreshStatus };
}
