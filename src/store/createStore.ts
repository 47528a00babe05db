import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";

import { createTaskQueue, type TaskQueue } from "@/src/lib/createTaskQueue";
import type { Services } from "@/src/services/services";

import { startBillingListeners } from "./billing/listeners";
import { startCallListeners } from "./calls/listeners";
import { startHealthListeners } from "./health/listeners";
import { startLetterListeners } from "./letters/listeners";
import { startLifecycleListeners } from "./lifecycle/listeners";
import { startLinkListeners } from "./links/listeners";
import { startPaceTuningListeners } from "./paceTuning/listeners";
import { createPersistence } from "./persistence/createPersistence";
import { loadStorage } from "./persistence/thunks";
import { startSessionListeners } from "./session/listeners";
import { startStatisticsListeners } from "./statistics/listeners";
import { startSyncListeners } from "./sync/listeners";
import type { AppDispatch, RootState, StoreContext } from "./types";
import { startWidgetListeners } from "./widgets/listeners";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const LISTENER_STARTERS = [
  startSessionListeners,
  startCallListeners,
  startLetterListeners,
  startHealthListeners,
  startBillingListeners,
  startPaceTuningListeners,
  startSyncListeners,
  startStatisticsListeners,
  startLinkListeners,
  startWidgetListeners,
  startLifecycleListeners,
];

/** Creates the store, subscribes each feature to its services, and starts loading stored state. */
export function createStore(services: Services): AppStore {
  const { persistedReducer, persistence } = createPersistence(services.storage, () => store);
  const taskQueues: Record<string, TaskQueue> = {};
  const context: StoreContext = {
    services,
    persistence,
    getTaskQueue: (name) => (taskQueues[name] ??= createTaskQueue()),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreContext>({
    extra: context,
  });
  const store: AppStore = configureStore({
    reducer: persistedReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These checks traverse the whole history on each action. Each write is validated instead.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  const { dispatch, getState } = store;
  for (const startListeners of LISTENER_STARTERS) {
    startListeners({ ...context, dispatch, getState, startListening: listeners.startListening });
  }
  void dispatch(loadStorage());
  return store;
}
