import type { Breed, Cushion } from "@/src/constants/appearance";

export interface TimelineEntry {
  startsAt: number;
  /** The line under the cat's name, such as "Next call at 12:20". */
  caption: string;
}

export interface WidgetContent {
  catName: string;
  breed: Breed;
  cushion: Cushion;
  /** In ascending order. Each entry is shown until the next one starts. */
  timeline: TimelineEntry[];
}

export interface WindDownCountdown {
  catName: string;
  breed: Breed;
  /** The start, moved later by the time spent paused, so that the progress is linear. */
  startsAt: number;
  endsAt: number;
  /** The time at which the countdown is frozen, or null while it runs. */
  pausedAt: number | null;
}
