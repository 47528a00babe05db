import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { TaskQueue } from "@/src/lib/createTaskQueue";
import type { Services } from "@/src/services/services";

import type { RootState } from "./rootReducer";

export type { RootState };

export interface Persistence {
  /** Resolves once the stored state is in the store. After a rejection, a new call reads again. */
  load(): Promise<void>;
  /** Resolves once the current state is in storage, and rejects if the write failed. */
  flush(): Promise<void>;
}

/** The third argument of each thunk, and `extra` in each listener. */
export interface StoreContext {
  services: Services;
  persistence: Persistence;
  /** Returns this store's queue called `name`, for work that must run one task at a time. */
  getTaskQueue(name: string): TaskQueue;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;

/** What a feature gets once, when the store is created, to subscribe to actions and services. */
export interface ListenerContext extends StoreContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  startListening: TypedStartListening<RootState, AppDispatch, StoreContext>;
}
