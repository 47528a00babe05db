import { appBackgrounded, appForegrounded } from "@/src/store/actions";
import { reconcileSchedule } from "@/src/store/calls/reconcileSchedule";
import { generateLetters } from "@/src/store/letters/thunks";
import { flushStorage } from "@/src/store/persistence/thunks";
import { onboardingCompleted } from "@/src/store/slices/installSlice";
import { storageLoaded } from "@/src/store/slices/storageSlice";
import type { AppThunk, ListenerContext } from "@/src/store/types";

import { refreshEnvironment, runWithStorage } from "./thunks";

function runBackgroundTask(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(generateLetters());
    await dispatch(reconcileSchedule());
  };
}

export function startLifecycleListeners(context: ListenerContext): void {
  const { dispatch, getState, startListening } = context;
  const { backgroundTask, clock, lifecycle, storage } = context.services;

  function handleLifecycleChange(isForeground: boolean): void {
    if (!getState().storage.isLoaded) return;
    dispatch(refreshEnvironment());
    dispatch(isForeground ? appForegrounded() : appBackgrounded());
    void dispatch(flushStorage());
  }

  dispatch(refreshEnvironment());
  lifecycle.onChange(handleLifecycleChange);
  backgroundTask.register(() => dispatch(runWithStorage(runBackgroundTask())));

  startListening({
    actionCreator: onboardingCompleted,
    effect: () => storage.requestPersistence(),
  });
  startListening({
    actionCreator: storageLoaded,
    effect() {
      clock.onMinute(() => dispatch(refreshEnvironment()));
      if (lifecycle.isForeground()) handleLifecycleChange(true);
    },
  });
}
