import { appForegrounded } from "@/src/store/actions";
import { runWithStorage } from "@/src/store/lifecycle/thunks";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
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

  // When the cached period ends, only the store knows whether the subscription was renewed.
  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      (selectIsCacheExpired(state) && !selectIsCacheExpired(previousState)),
    effect: () => dispatch(refreshEntitlement()),
  });
}
