import { getAmbientVolume } from "@/src/lib/audio/ambientVolume";
import { getTrackSeconds } from "@/src/lib/breathing/sessionPlan";
import type { TrackRequest } from "@/src/services/audioService";

import { type AudioBackend, type Player, type PlayerStatus, releasePlayer } from "./audioBackend";
import type { Playback, PlaybackProgress } from "./playback";

interface PlaybackEvents {
  onProgress(): void;
  /** A phone call, unplugged headphones or the lock screen paused the track. */
  onExternalPause(): void;
  /** The user pressed Play on the lock screen or a headset. */
  onExternalResume(): void;
  onError(): void;
}

/**
 * expo-audio reports no interruptions, so the end of a phone call and Play on the lock screen both
 * appear as a track that resumed. The first resumes every player and the second only the track, so
 * this loop tells them apart. For that purpose it runs at volume 0 when there is no ambient sound.
 */
function createAmbientPlayer(backend: AudioBackend, { ambientSound }: TrackRequest): Player | null {
  if (!ambientSound && !backend.resumesAfterInterruption) return null;
  const player = backend.createSoundPlayer(ambientSound ?? "whiteNoise");
  player.loop = true;
  // Not `muted`: on Android, setting it restores the volume from before this asynchronous change.
  player.volume = 0;
  return player;
}

export function createAudiblePlayback(
  backend: AudioBackend,
  request: TrackRequest,
  trackUri: string,
  events: PlaybackEvents,
): Playback {
  const { plan } = request;
  const track = backend.createTrackPlayer(trackUri);
  const ambience = createAmbientPlayer(backend, request);
  let expectedState: "starting" | "playing" | "paused" = "paused";
  let hasFinished = false;
  let isReleased = false;

  function getProgress(): PlaybackProgress {
    if (hasFinished) return { position: getTrackSeconds(plan), isAdvancing: false };
    const { currentTime, playing } = track.currentStatus;
    return { position: currentTime, isAdvancing: playing, isLoading: !playing && !track.paused };
  }

  function pause(): void {
    expectedState = "paused";
    track.pause();
    ambience?.pause();
  }

  /** Reads the players themselves, because an event can be stale after a stall. */
  function followTrack(): void {
    const { position, isAdvancing } = getProgress();
    if (ambience && request.ambientSound) ambience.volume = getAmbientVolume(plan, position);

    if (expectedState === "starting" && isAdvancing) {
      expectedState = "playing";
    } else if (expectedState === "playing" && !isAdvancing && track.paused) {
      events.onExternalPause();
    } else if (expectedState === "paused" && !track.paused) {
      if (backend.resumesAfterInterruption && !ambience?.paused) pause();
      else events.onExternalResume();
    }
  }

  function handleStatus({ error, didJustFinish }: PlayerStatus): void {
    if (error) return events.onError();
    hasFinished ||= didJustFinish;
    if (!hasFinished) followTrack();
    events.onProgress();
  }

  /** This also starts Android's foreground service. `isLiveStream` removes the seek bar. */
  async function showLockScreenControls(): Promise<void> {
    const { title, subtitle: artist, breed } = request.lockScreen;
    const artworkUrl = await backend.getArtworkUri(breed);
    if (isReleased) return;
    track.setActiveForLockScreen(true, { title, artist, artworkUrl }, { isLiveStream: true });
  }

  const subscription = track.addListener("playbackStatusUpdate", handleStatus);
  // The sound does not wait for the controls, and plays without them if they fail.
  showLockScreenControls().catch(() => {});

  return {
    hasSound: true,
    getProgress,
    play() {
      expectedState = "starting";
      // The track starts last, because Android sends headset buttons to the player that did.
      ambience?.play();
      track.play();
    },
    pause,
    release() {
      isReleased = true;
      subscription.remove();
      releasePlayer(track);
      if (ambience) releasePlayer(ambience);
    },
  };
}
