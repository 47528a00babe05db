import { getTrackSeconds, type SessionPlan } from "@/src/lib/breathing/sessionPlan";
import type { PreviewSound } from "@/src/services/audioService";
import type { AudioBackend } from "@/src/services/common/audio/audioBackend";
import { createBackedAudioService } from "@/src/services/common/audio/createBackedAudioService";
import { STATUS_INTERVAL_MS } from "@/src/services/common/audio/playback";

import type { FakeClock } from "./fakeClock";
import { FakePlayer, type PlayBehavior } from "./fakePlayer";

const SOUND_SECONDS = 30;

/** The real audio service over fake players, which behave as expo-audio's native code does. */
export function createFakeAudio(clock: FakeClock) {
  const players: FakePlayer[] = [];
  const renderedPlans: SessionPlan[] = [];
  const playedPreviews: PreviewSound[] = [];
  let interruptedPlayers: FakePlayer[] = [];
  let playBehavior: PlayBehavior = "plays";

  function createPlayer(source: string, durationSeconds: number) {
    const player = new FakePlayer(source, durationSeconds, clock, () => playBehavior);
    players.push(player);
    return player;
  }

  const backend: AudioBackend = {
    resumesAfterInterruption: true,
    async getTrackUri(plan) {
      renderedPlans.push(plan);
      return String(getTrackSeconds(plan));
    },
    getArtworkUri: async (breed) => `${breed}.png`,
    createTrackPlayer: (uri) => createPlayer("track", Number(uri)),
    createSoundPlayer: (sound) => createPlayer(sound, SOUND_SECONDS),
  };
  const service = createBackedAudioService(async () => backend, clock.getMonotonicTime);

  const getOpenPlayers = () => players.filter((player) => !player.isReleased);
  const getPlayingPlayers = () => getOpenPlayers().filter((player) => !player.paused);
  const getTrackPlayer = () => players.findLast((player) => player.source === "track");
  const emitStatuses = () => getOpenPlayers().forEach((player) => player.emitStatus());
  clock.onMinute(emitStatuses);

  return {
    ...service,
    backend,
    renderedPlans,
    playedPreviews,
    getOpenPlayers,
    getTrackPlayer,
    playPreview(sound: PreviewSound) {
      playedPreviews.push(sound);
      return service.playPreview(sound);
    },
    /** Returns `track` and the name of each other sound that can be heard. */
    getAudibleSources: () =>
      getPlayingPlayers()
        .filter((player) => player.volume > 0)
        .map((player) => player.source),
    hasFocus: () => getPlayingPlayers().length > 0,
    setPlayBehavior(behavior: PlayBehavior) {
      playBehavior = behavior;
    },
    /** Moves the clock with native status events only, as on a locked phone: no timer fires. */
    advancePlayback(durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STATUS_INTERVAL_MS) {
        const stepMs = Math.min(STATUS_INTERVAL_MS, durationMs - elapsedMs);
        clock.advance(stepMs, { areTimersFrozen: true });
        emitStatuses();
      }
    },
    startPhoneCall() {
      interruptedPlayers = getPlayingPlayers();
      interruptedPlayers.forEach((player) => player.pause());
      emitStatuses();
    },
    endPhoneCall() {
      for (const player of interruptedPlayers) if (!player.isReleased) player.play();
      emitStatuses();
    },
    pressLockScreenButton(button: "play" | "pause") {
      getTrackPlayer()?.[button]();
      emitStatuses();
    },
  };
}
