import { BUILT_IN_PATTERNS } from "@/src/constants/patterns";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";
import {
  createThreeBreathPlan,
  createWindDownPlan,
  type SessionPlan,
} from "@/src/lib/breathing/sessionPlan";
import type { PhaseDurations } from "@/src/lib/records/pattern";
import { selectPattern, selectWindDownSettings } from "@/src/store/selectors/effectiveSettings";
import type { RootState } from "@/src/store/types";

/** The session whose breaths are running or paused. It is `null` on Feeling and "Good night". */
export function selectActiveSession({ activeSession }: RootState): ActiveSession | null {
  return activeSession?.completedAt === null ? activeSession : null;
}

/** When the last breath will end, or `null` if no session is running or it is paused. */
export function selectSessionEndTime(state: RootState): number | null {
  const session = selectActiveSession(state);
  return session && !session.isPaused ? session.expectedEndAt : null;
}

export function selectThreeBreathPlan(state: RootState, durations: PhaseDurations): SessionPlan {
  return createThreeBreathPlan(durations, state.cat?.purrAfterBreath ?? false);
}

/** The plans that one tap can start, with the user's own pattern first. */
export function selectThreeBreathPlans(state: RootState): SessionPlan[] {
  const patternIds = [selectPattern(state).id, ...BUILT_IN_PATTERNS.map(({ id }) => id)];
  return [...new Set(patternIds)].map((id) =>
    selectThreeBreathPlan(state, selectPattern(state, id)),
  );
}

export function selectWindDownPlan(state: RootState): SessionPlan {
  const { minutes, hasPurr, hasPurrFadeOut } = selectWindDownSettings(state);
  return createWindDownPlan(selectPattern(state), {
    minutes,
    purrAfterBreath: hasPurr,
    purrFadesOut: hasPurrFadeOut,
  });
}
