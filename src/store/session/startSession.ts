import { QUICK_PRESETS, type QuickPresetId } from "@/src/constants/quickPresets";
import {
  type ActiveSession,
  getExpectedEndTime,
  getSessionTitle,
} from "@/src/lib/breathing/activeSession";
import { getUtcOffsetMinutes } from "@/src/lib/localTime";
import type { PhaseDurations } from "@/src/lib/records/pattern";
import type { SessionKind, SessionSource } from "@/src/lib/records/session";
import { selectCatName, selectIsOnboarded } from "@/src/store/selectors/common";
import {
  selectAppearance,
  selectPattern,
  selectWindDownSettings,
} from "@/src/store/selectors/effectiveSettings";
import { sessionStarted } from "@/src/store/slices/activeSessionSlice";
import type { AppThunk } from "@/src/store/types";

import { selectActiveSession, selectThreeBreathPlan, selectWindDownPlan } from "./selectors";

interface SessionRequest {
  kind: SessionKind;
  source: SessionSource;
  quickPreset?: QuickPresetId | null;
  callId?: string | null;
}

type SessionContent = Pick<ActiveSession, "patternId" | "plan" | "ambientSound">;

function playSession(request: SessionRequest, content: SessionContent): AppThunk<boolean> {
  return (dispatch, getState, { services: { audio, clock, createId } }) => {
    const state = getState();
    if (!selectIsOnboarded(state) || selectActiveSession(state)) return false;

    const now = clock.getTime();
    const session: ActiveSession = {
      id: createId(),
      kind: request.kind,
      source: request.source,
      quickPreset: request.quickPreset ?? null,
      callId: request.callId ?? null,
      ...content,
      startedAt: now,
      utcOffsetMinutes: getUtcOffsetMinutes(now),
      isPaused: false,
      hasSound: true,
      position: 0,
      expectedEndAt: getExpectedEndTime(content.plan, 0, now),
      completedAt: null,
    };
    audio.playTrack({
      plan: content.plan,
      ambientSound: content.ambientSound,
      lockScreen: {
        title: getSessionTitle(session),
        subtitle: `with ${selectCatName(state)}`,
        breed: selectAppearance(state).breed,
      },
    });
    dispatch(sessionStarted(session));
    return true;
  };
}

/** Returns whether the session started. It does not during another one, or before onboarding. */
export function startSession(request: SessionRequest): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const preset = request.quickPreset ? QUICK_PRESETS[request.quickPreset] : undefined;
    const pattern = selectPattern(state, preset?.patternId);
    const isWindDown = request.kind === "windDown";
    return dispatch(
      playSession(request, {
        patternId: pattern.id,
        plan: isWindDown ? selectWindDownPlan(state) : selectThreeBreathPlan(state, pattern),
        ambientSound: isWindDown ? selectWindDownSettings(state).ambientSound : null,
      }),
    );
  };
}

/** Plays three breaths of `durations` without saving them or asking for a feeling. */
export function startPatternTrial(durations: PhaseDurations): AppThunk<boolean> {
  return (dispatch, getState) => {
    const plan = selectThreeBreathPlan(getState(), durations);
    const content = { patternId: null, plan, ambientSound: null };
    return dispatch(playSession({ kind: "threeBreaths", source: "home" }, content));
  };
}
