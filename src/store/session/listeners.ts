import { appForegrounded, dataErased } from "@/src/store/actions";
import { storageLoaded } from "@/src/store/slices/storageSlice";
import type { ListenerContext, RootState } from "@/src/store/types";

import { dismissStaleSession, finishSession } from "./finishSession";
import { followTrackStatus } from "./followTrackStatus";
import { selectActiveSession } from "./selectors";

/** A paused session lets the screen sleep, so that a forgotten one cannot drain the battery. */
function selectShouldKeepAwake(state: RootState): boolean {
  return state.storage.isLoaded && selectActiveSession(state)?.isPaused === false;
}

export function startSessionListeners(context: ListenerContext): void {
  const { dispatch, getState, startListening } = context;
  const { audio, keepAwake } = context.services;

  audio.onTrackStatus((status) => dispatch(followTrackStatus(status)));

  startListening({
    actionCreator: storageLoaded,
    effect() {
      // A stored active session belongs to a process that was killed, and its sound with it.
      const killedSession = selectActiveSession(getState());
      if (killedSession) dispatch(finishSession(killedSession.position));
      dispatch(dismissStaleSession());
    },
  });

  startListening({
    actionCreator: appForegrounded,
    effect() {
      audio.refreshTrackStatus();
      dispatch(dismissStaleSession());
      // A browser drops the lock when the tab is hidden.
      if (selectShouldKeepAwake(getState())) keepAwake.setIsActive(true);
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldKeepAwake(state) !== selectShouldKeepAwake(previousState),
    effect: () => keepAwake.setIsActive(selectShouldKeepAwake(getState())),
  });

  startListening({ actionCreator: dataErased, effect: () => audio.stopTrack() });
}
