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

interface TrackUris {
  track: string;
  artwork: string | undefined;
}

/**
 * expo-audio reports no interruptions, so the end of a phone call and Play on the lock screen both
 * appear as a track that resumed. The first resumes every player and the second only the track, so
 * this loop tells them apart. For that purpose it runs muted when there is no ambient sound.
 */
function createAmbientPlayer(backend: AudioBackend, { ambientSound }: TrackRequest): Player | null {
  if (!ambientSound && !backend.resumesAfterInterruption) return null;
  const player = backend.createSoundPlayer(ambientSound ?? "whiteNoise");
  player.loop = true;
  player.volume = 0;
  player.muted = ambientSound === null;
  return player;
}

export function createAudiblePlayback(
  backend: AudioBackend,
  request: TrackRequest,
  uris: TrackUris,
  events: PlaybackEvents,
): Playback {
  const { plan } = request;
  const track = backend.createTrackPlayer(uris.track);
  const ambience = createAmbientPlayer(backend, request);
  let expectedState: "starting" | "playing" | "paused" = "paused";
  let hasFinished = false;
  let hasLockScreenControls = false;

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
  function showLockScreenControls(): void {
    const { title, subtitle } = request.lockScreen;
    const metadata = { title, artist: subtitle, artworkUrl: uris.artwork };
    track.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    hasLockScreenControls = true;
  }

  const subscription = track.addListener("playbackStatusUpdate", handleStatus);

  return {
    hasSound: true,
    getProgress,
    play() {
      expectedState = "starting";
      if (!hasLockScreenControls) showLockScreenControls();
      track.play();
      ambience?.play();
    },
    pause,
    release() {
      subscription.remove();
      releasePlayer(track);
      if (ambience) releasePlayer(ambience);
    },
  };
}
