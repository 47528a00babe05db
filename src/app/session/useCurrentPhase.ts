import { useEffect, useState } from "react";

import { SECOND_MS } from "@/src/constants/time";
import { useServices } from "@/src/hooks/useServices";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";
import { type BreathPhase, getBreathPhase } from "@/src/lib/breathing/breathPhase";

export type CurrentPhase = Pick<BreathPhase, "name" | "breathIndex">;

/** Returns the phase at the track's position. It causes a render only when the phase changes. */
export function useCurrentPhase({ plan, position }: ActiveSession): CurrentPhase {
  const { audio } = useServices();
  const [currentPhase, setCurrentPhase] = useState(() => getBreathPhase(plan, position));

  useEffect(() => {
    let lastPhase: CurrentPhase | undefined;
    let boundaryTimer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = audio.onTrackStatus((status) => {
      const phase = getBreathPhase(plan, status.position);
      if (phase.name !== lastPhase?.name || phase.breathIndex !== lastPhase.breathIndex) {
        lastPhase = phase;
        setCurrentPhase(phase);
      }

      // Status events are too far apart for the haptics, so the player is also read at the boundary.
      clearTimeout(boundaryTimer);
      if (status.state !== "playing" || phase.name === "finished") return;
      const remainingMs = (1 - phase.progress) * phase.durationSeconds * SECOND_MS;
      boundaryTimer = setTimeout(audio.refreshTrackStatus, Math.ceil(remainingMs));
    });
    audio.refreshTrackStatus();

    return () => {
      unsubscribe();
      clearTimeout(boundaryTimer);
    };
  }, [audio, plan]);

  return currentPhase;
}
