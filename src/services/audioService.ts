import type { Breed } from "@/src/constants/appearance";
import type { AmbientSound, AudibleCallSound } from "@/src/constants/sounds";
import type { SessionPlan } from "@/src/lib/breathing/sessionPlan";

export type PreviewSound = AudibleCallSound | AmbientSound;

export interface TrackRequest {
  plan: SessionPlan;
  ambientSound: AmbientSound | null;
  lockScreen: { title: string; subtitle: string; breed: Breed };
}

export interface TrackStatus {
  /** `starting` lasts until the position advances. */
  state: "starting" | "playing" | "paused" | "finished";
  /** Seconds from the start of the track. */
  position: number;
  /** `false` once audio has failed. The position then follows the monotonic clock. */
  hasSound: boolean;
}

/** Plays one sound at a time: a track or a preview stops whichever came before it. */
export interface AudioService {
  /** Renders and caches the track of `plan`. It takes no audio focus and never rejects. */
  prepareTrack(plan: SessionPlan): Promise<void>;
  /** Plays the track to its end and then releases the players and the lock-screen controls. */
  playTrack(request: TrackRequest): void;
  pauseTrack(): void;
  resumeTrack(): void;
  stopTrack(): void;
  /** Reads the player now and calls the `onTrackStatus` listeners. */
  refreshTrackStatus(): void;
  /** Calls `listener` several times a second, also on a locked phone. Returns the unsubscriber. */
  onTrackStatus(listener: (status: TrackStatus) => void): () => void;
  /** Resolves when the preview has ended or was stopped, and rejects if it cannot play. */
  playPreview(sound: PreviewSound): Promise<void>;
  stopPreview(): void;
}
