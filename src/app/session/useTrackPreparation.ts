import { useEffect } from "react";

import { useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import type { SessionPlan } from "@/src/lib/breathing/sessionPlan";
import type { RootState } from "@/src/store/types";

/** Keeps rendering out of start-up and screen transitions, and skips a choice that changes again. */
const PREPARATION_INTERVAL_MS = 800;

/** Renders the tracks that the user can start next, one at a time, so that the tap is instant. */
export function useTrackPreparation(selectPlans: (state: RootState) => SessionPlan[]): void {
  const { audio } = useServices();
  const plans = useAppSelector(
    (state) => (state.activeSession || !state.install ? [] : selectPlans(state)),
    (left, right) => JSON.stringify(left) === JSON.stringify(right),
  );

  useEffect(() => {
    const timers = plans.map((plan, index) =>
      setTimeout(() => audio.prepareTrack(plan), (index + 1) * PREPARATION_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [audio, plans]);
}
