import type { AudioPlayer, AudioStatus } from "expo-audio";

import type { Breed } from "@/src/constants/appearance";
import type { SessionPlan } from "@/src/lib/breathing/sessionPlan";
import type { PreviewSound } from "@/src/services/audioService";

export type PlayerStatus = Pick<AudioStatus, "currentTime" | "didJustFinish" | "error" | "playing">;

/** The part of expo-audio's player that the app uses. */
export interface Player extends Pick<
  AudioPlayer,
  | "clearLockScreenControls"
  | "loop"
  | "pause"
  | "paused"
  | "play"
  | "release"
  | "remove"
  | "setActiveForLockScreen"
  | "volume"
> {
  currentStatus: PlayerStatus;
  addListener(
    eventName: "playbackStatusUpdate",
    listener: (status: PlayerStatus) => void,
  ): { remove(): void };
}

/** What the audio service needs from the platform. */
export interface AudioBackend {
  /** Whether native code resumes each player after an interruption, such as a phone call. */
  resumesAfterInterruption: boolean;
  getTrackUri(plan: SessionPlan): Promise<string>;
  /** Resolves to `undefined` if the image is unavailable. */
  getArtworkUri(breed: Breed): Promise<string | undefined>;
  createTrackPlayer(uri: string): Player;
  createSoundPlayer(sound: PreviewSound): Player;
}

/** `pause` comes first because it is what gives audio focus back on both phone platforms. */
export function releasePlayer(player: Player): void {
  player.pause();
  player.clearLockScreenControls();
  player.remove();
  player.release();
}
