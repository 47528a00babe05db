export interface PlaybackProgress {
  position: number;
  isAdvancing: boolean;
  /** The player has accepted `play` and waits for data. */
  isLoading?: boolean;
}

/** The source of a session's position: the audio track, or a clock when audio has failed. */
export interface Playback {
  hasSound: boolean;
  getProgress(): PlaybackProgress;
  /** Can throw, as it does on iOS during a phone call. */
  play(): void;
  pause(): void;
  release(): void;
}

export const STATUS_INTERVAL_MS = 250;
