import type { AudioMetadata } from "expo-audio";

import type { Player, PlayerStatus } from "@/src/services/common/audio/audioBackend";

import type { FakeClock } from "./fakeClock";

/** How `play` behaves: it throws on iOS during a phone call, and a browser can ignore it. */
export type PlayBehavior = "plays" | "throws" | "isIgnored";

/** An expo-audio player on the fake clock. Like the real one, it throws when used after release. */
export class FakePlayer implements Player {
  loop = false;
  volume = 1;
  isReleased = false;
  lockScreenMetadata: AudioMetadata | null = null;
  private listeners = new Set<(status: PlayerStatus) => void>();
  private pausedPosition = 0;
  private resumedAt: number | null = null;

  constructor(
    readonly source: string,
    private readonly durationSeconds: number,
    private readonly clock: FakeClock,
    private readonly getPlayBehavior: () => PlayBehavior,
  ) {}

  get position() {
    const playedMs = this.resumedAt === null ? 0 : this.clock.getMonotonicTime() - this.resumedAt;
    const position = this.pausedPosition + playedMs / 1000;
    return this.loop ? position : Math.min(position, this.durationSeconds);
  }

  get hasEnded() {
    return !this.loop && this.position >= this.durationSeconds;
  }

  get paused() {
    return this.resumedAt === null || this.hasEnded;
  }

  get currentStatus(): PlayerStatus {
    this.assertUsable();
    return { currentTime: this.position, playing: !this.paused, didJustFinish: false, error: null };
  }

  play() {
    this.assertUsable();
    if (this.getPlayBehavior() === "throws") throw new Error("Session activation failed");
    if (this.getPlayBehavior() === "plays") this.resumedAt ??= this.clock.getMonotonicTime();
    void Promise.resolve().then(() => this.emitStatus());
  }

  pause() {
    this.assertUsable();
    this.pausedPosition = this.position;
    this.resumedAt = null;
  }

  setActiveForLockScreen(isActive: boolean, metadata: AudioMetadata = {}) {
    this.lockScreenMetadata = isActive ? metadata : null;
  }

  clearLockScreenControls() {
    this.lockScreenMetadata = null;
  }

  remove() {}

  release() {
    this.isReleased = true;
  }

  addListener(_eventName: string, listener: (status: PlayerStatus) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  emitStatus(overrides: Partial<PlayerStatus> = {}) {
    if (this.isReleased) return;
    const playerStatus = { ...this.currentStatus, didJustFinish: this.hasEnded, ...overrides };
    this.listeners.forEach((listener) => listener(playerStatus));
  }

  private assertUsable() {
    if (this.isReleased) throw new Error(`The player of ${this.source} was used after release`);
  }
}
