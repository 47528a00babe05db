import type { ReactNode } from "react";

import { selectThreeBreathPlans } from "@/src/store/session/selectors";

import { type Navigation, useSessionNavigation } from "./useSessionNavigation";
import { useTrackPreparation } from "./useTrackPreparation";

/** A component of its own, so that the tap that starts a session does not render the navigator. */
export function SessionEffects({ navigation }: { navigation: Navigation | null }): ReactNode {
  useSessionNavigation(navigation);
  useTrackPreparation(selectThreeBreathPlans);
  return null;
}
