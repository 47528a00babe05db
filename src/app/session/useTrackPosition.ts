import { useCallback, useEffect } from "react";
import { type SharedValue, useFrameCallback, useSharedValue } from "react-native-reanimated";

import { SECOND_MS } from "@/src/constants/time";
import { useServices } from "@/src/hooks/useServices";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";

/** Above the jitter of a player's reported position, and below what the eye notices. */
const MAX_DRIFT_MS = 50;

/**
 * Returns the track's position for the UI thread, which advances it on each frame from the player's
 * last status. It reads `Date.now`, the one clock that both threads share: a worklet cannot call the
 * clock service, and a frame's own timestamp is stale after a stall.
 */
export function useTrackPosition(session: ActiveSession): SharedValue<number> {
  const { audio } = useServices();
  const sharedPosition = useSharedValue(session.position);
  /** When the track would have been at position 0, or `null` while it is not playing. */
  const sharedOriginTime = useSharedValue<number | null>(null);

  const advancePosition = useCallback(() => {
    "worklet";
    const originTime = sharedOriginTime.get();
    if (originTime !== null) sharedPosition.set((Date.now() - originTime) / SECOND_MS);
  }, [sharedOriginTime, sharedPosition]);
  const frameCallback = useFrameCallback(advancePosition, false);

  useEffect(() => {
    // A copy, because reading a shared value blocks JavaScript until the UI thread answers.
    let lastOriginTime: number | null = null;

    const unsubscribe = audio.onTrackStatus(({ state, position }) => {
      const isPlaying = state === "playing";
      const originTime = Date.now() - position * SECOND_MS;
      const driftMs = lastOriginTime === null ? Infinity : Math.abs(originTime - lastOriginTime);
      if (isPlaying && driftMs < MAX_DRIFT_MS) return;

      lastOriginTime = isPlaying ? originTime : null;
      sharedOriginTime.set(lastOriginTime);
      sharedPosition.set(position);
      frameCallback.setActive(isPlaying);
    });
    audio.refreshTrackStatus();
    return unsubscribe;
  }, [audio, frameCallback, sharedOriginTime, sharedPosition]);

  return sharedPosition;
}
