import { useEffect } from "react";
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { SECOND_MS } from "@/src/constants/time";
import { useServices } from "@/src/hooks/useServices";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";
import { getTrackSeconds } from "@/src/lib/breathing/sessionPlan";

/** Above the jitter of a player's reported position, and below what the eye notices. */
const MAX_DRIFT_SECONDS = 0.05;

/**
 * Returns the track's position for the UI thread, where it advances on each frame without
 * JavaScript. It is set to the player's position whenever the two drift apart.
 */
export function useTrackPosition(session: ActiveSession): SharedValue<number> {
  const { audio } = useServices();
  const sharedPosition = useSharedValue(session.position);
  const endPosition = getTrackSeconds(session.plan);

  useEffect(() => {
    let isAnimating = false;

    const unsubscribe = audio.onTrackStatus(({ state, position }) => {
      const isPlaying = state === "playing";
      const isInSync = isAnimating && Math.abs(sharedPosition.get() - position) < MAX_DRIFT_SECONDS;
      if (isPlaying && isInSync) return;

      isAnimating = isPlaying;
      sharedPosition.set(position);
      if (!isPlaying) return;
      sharedPosition.set(
        withTiming(endPosition, {
          duration: (endPosition - position) * SECOND_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    });
    audio.refreshTrackStatus();
    return unsubscribe;
  }, [audio, endPosition, sharedPosition]);

  return sharedPosition;
}
