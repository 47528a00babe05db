import type { ReactNode } from "react";

import { selectThreeBreathPlans } from "@/src/store/session/selectors";

import { useTrackPreparation } from "./useTrackPreparation";

/** A component of its own, so that a change of pattern does not render the navigator again. */
export function ThreeBreathTrackPreparer(): ReactNode {
  useTrackPreparation(selectThreeBreathPlans);
  return null;
}
