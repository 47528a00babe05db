import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import type { ActiveSession } from "@/src/lib/breathing/activeSession";
import { getBreathLevel } from "@/src/lib/breathing/breathPhase";

import { type CurrentPhase, useCurrentPhase } from "./useCurrentPhase";
import { usePhaseCues } from "./usePhaseCues";
import { useTrackPosition } from "./useTrackPosition";

interface Breathing {
  phase: CurrentPhase;
  position: SharedValue<number>;
  breathLevel: SharedValue<number>;
}

/** Derives all that a session's view shows from the track, and plays the cue of each phase. */
export function useBreathing(session: ActiveSession): Breathing {
  const { plan } = session;
  const phase = useCurrentPhase(session);
  const position = useTrackPosition(session);
  const breathLevel = useDerivedValue(() => getBreathLevel(plan, position.get()));
  usePhaseCues(session, phase);
  return { phase, position, breathLevel };
}
