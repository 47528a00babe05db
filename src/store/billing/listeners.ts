import { appForegrounded } from "@/src/store/actions";
import { runWithStorage } from "@/src/store/lifecycle/thunks";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { storageLoaded } from "@/src/store/slices/storageSlice";
import type { ListenerContext, RootState } from "@/src/store/types";

import { refreshEntitlement } from "./thunks";

function selectIsCacheExpired(state: RootState): boolean {
  return state.entitlement.plus && !selectIsPlus(state);
}

export function startBillingListeners(context: ListenerContext): void {
  const { dispatch, services, startListening } = context;

  services.billing.onEntitlementChanged(() => {
    // This rejects only if storage is unreadable. The next foreground queries the store again.
    dispatch(runWithStorage(refreshEntitlement())).catch(() => {});
  });

  // A pending Play purchase can complete while the app is closed, and is refunded unless it is
  // acknowledged within three days. A launch in the background is an earlier chance to do that.
  startListening({
    actionCreator: storageLoaded,
    async effect() {
      if (!services.lifecycle.isForeground()) await dispatch(refreshEntitlement());
    },
  });

  // When the cached period ends, only the store knows whether the subscription was renewed.
  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      (selectIsCacheExpired(state) && !selectIsCacheExpired(previousState)),
    effect: () => dispatch(refreshEntitlement()),
  });
}
