import { SECOND_MS } from "@/src/constants/time";
import { getBreathingSeconds, getElapsedBreathingSeconds } from "@/src/lib/breathing/sessionPlan";
import type { WindDownCountdown } from "@/src/lib/widgets/types";
import { selectCatName } from "@/src/store/selectors/common";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { selectActiveSession } from "@/src/store/session/selectors";
import type { RootState } from "@/src/store/types";

export function selectWindDownCountdown(state: RootState): WindDownCountdown | null {
  const session = selectActiveSession(state);
  // Until storage is loaded, an active session is one that a killed process left.
  if (!state.storage.isLoaded || session?.kind !== "windDown") return null;

  const startsAt = session.expectedEndAt - getBreathingSeconds(session.plan) * SECOND_MS;
  const elapsedMs = getElapsedBreathingSeconds(session.plan, session.position) * SECOND_MS;
  return {
    catName: selectCatName(state),
    breed: selectAppearance(state).breed,
    startsAt,
    endsAt: session.expectedEndAt,
    pausedAt: session.isPaused ? startsAt + elapsedMs : null,
  };
}
