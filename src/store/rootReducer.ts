import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";

import { dataErased } from "./actions";
import { activeSessionSlice } from "./slices/activeSessionSlice";
import { callSettingsSlice } from "./slices/callSettingsSlice";
import { callsSlice } from "./slices/callsSlice";
import { catSlice } from "./slices/catSlice";
import { deliverySlice } from "./slices/deliverySlice";
import { entitlementSlice } from "./slices/entitlementSlice";
import { environmentSlice } from "./slices/environmentSlice";
import { historyReducer } from "./slices/historySlice";
import { installSlice } from "./slices/installSlice";
import { lettersSlice } from "./slices/lettersSlice";
import { paceTuningSlice } from "./slices/paceTuningSlice";
import { patternsSlice } from "./slices/patternsSlice";
import { pendingLinkSlice } from "./slices/pendingLinkSlice";
import { preferencesSlice } from "./slices/preferencesSlice";
import { statisticsSlice } from "./slices/statisticsSlice";
import { storageSlice } from "./slices/storageSlice";
import { syncSlice } from "./slices/syncSlice";
import { syncStatusSlice } from "./slices/syncStatusSlice";
import { toastSlice } from "./slices/toastSlice";

const combinedReducer = combineReducers({
  // Stored: see persistence/storedState.ts.
  activeSession: activeSessionSlice.reducer,
  calls: callsSlice.reducer,
  callSettings: callSettingsSlice.reducer,
  cat: catSlice.reducer,
  entitlement: entitlementSlice.reducer,
  history: historyReducer,
  install: installSlice.reducer,
  letters: lettersSlice.reducer,
  paceTuning: paceTuningSlice.reducer,
  patterns: patternsSlice.reducer,
  preferences: preferencesSlice.reducer,
  statistics: statisticsSlice.reducer,
  sync: syncSlice.reducer,
  // In memory only.
  delivery: deliverySlice.reducer,
  environment: environmentSlice.reducer,
  pendingLink: pendingLinkSlice.reducer,
  storage: storageSlice.reducer,
  syncStatus: syncStatusSlice.reducer,
  toast: toastSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && dataErased.match(action)) {
    const { delivery, entitlement, environment, storage } = state;
    return combinedReducer({ delivery, entitlement, environment, storage }, action);
  }
  return combinedReducer(state, action);
}
