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
const MAX_DRIFT_MS = 50;

/**
 * Returns the track's position for the UI thread, where it advances on each frame without
 * JavaScript. It is set to the player's position whenever the two drift apart.
 */
export function useTrackPosition(session: ActiveSession): SharedValue<number> {
  const { audio, clock } = useServices();
  const sharedPosition = useSharedValue(session.position);
  const endPosition = getTrackSeconds(session.plan);

  useEffect(() => {
    // The monotonic time at which the running animation was at position 0.
    let animationOrigin: number | null = null;

    const unsubscribe = audio.onTrackStatus(({ state, position }) => {
      if (state !== "playing") {
        animationOrigin = null;
        sharedPosition.set(position);
        return;
      }

      const origin = clock.getMonotonicTime() - position * SECOND_MS;
      if (animationOrigin !== null && Math.abs(origin - animationOrigin) < MAX_DRIFT_MS) return;
      animationOrigin = origin;
      sharedPosition.set(position);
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
  }, [audio, clock, endPosition, sharedPosition]);

  return sharedPosition;
}
