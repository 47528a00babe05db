import { describePlan } from "@/src/lib/billing/messages";
import { selectFormatters } from "@/src/store/selectors/common";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import type { RootState } from "@/src/store/types";

export function selectHasSubscription(state: RootState): boolean {
  return selectIsPlus(state) && state.entitlement.kind !== "lifetime";
}

/** Returns `undefined` on the free tier. */
export function selectPlanDescription(state: RootState): string | undefined {
  if (!selectIsPlus(state)) return undefined;
  return describePlan(state.entitlement, selectFormatters(state).formatDateWithYear);
}
