import { MINUTE_MS, SECOND_MS } from "@/src/constants/time";
import {
  BILLING_MESSAGES,
  type PurchaseResult,
  type RestoreResult,
} from "@/src/lib/billing/messages";
import type { Offers, PlanKind } from "@/src/lib/billing/offers";
import { withTimeout } from "@/src/lib/billing/withTimeout";
import { statisticsEventOccurred } from "@/src/store/actions";
import { flushStorage } from "@/src/store/persistence/thunks";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { entitlementChanged } from "@/src/store/slices/entitlementSlice";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk } from "@/src/store/types";

const QUERY_TIMEOUT_MS = 10 * SECOND_MS;
/** For calls during which the user fills in the store's payment or sign-in sheet. */
const PROMPT_TIMEOUT_MS = 2 * MINUTE_MS;

/** Resolves to the result of `request`, or to `null` when offline, on an error or on a timeout. */
function callStore<Result>(
  request: () => Promise<Result>,
  timeoutMs: number,
): AppThunk<Promise<Result | null>> {
  return async (_dispatch, _getState, { services: { network } }) => {
    if (!(await network.isOnline())) return null;
    try {
      return await withTimeout(request(), timeoutMs);
    } catch {
      return null;
    }
  };
}

/** Replaces the cached entitlement with the store's. A store error keeps the cached one. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  // Queries run one at a time, so that an earlier answer cannot overwrite a later one.
  return (dispatch, _getState, { services: { billing }, getTaskQueue }) =>
    getTaskQueue("entitlement")(async () => {
      // The store answers from its own cache when offline, so the network state is not checked.
      const query = withTimeout(billing.getEntitlement(), QUERY_TIMEOUT_MS);
      const entitlement = await query.catch(() => null);
      if (!entitlement) return;
      dispatch(entitlementChanged(entitlement));
      await dispatch(flushStorage());
    });
}

/** Resolves to `null` if the store cannot be reached. */
export function loadOffers(): AppThunk<Promise<Offers | null>> {
  return (dispatch, _getState, { services: { billing } }) =>
    dispatch(callStore(() => billing.getOffers(), QUERY_TIMEOUT_MS));
}

export function purchasePlan(kind: PlanKind): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, getState, { services: { billing } }) => {
    // This runs to its end after a timeout too, so a late purchase still unlocks Plus.
    async function purchaseAndConfirm(): Promise<PurchaseResult> {
      const outcome = await billing.purchase(kind);
      if (outcome !== "purchased") return outcome;
      dispatch(statisticsEventOccurred("purchaseCompleted"));
      await dispatch(refreshEntitlement());
      return selectIsPlus(getState()) ? "purchased" : "pending";
    }

    return (await dispatch(callStore(purchaseAndConfirm, PROMPT_TIMEOUT_MS))) ?? "failed";
  };
}

export function restorePurchase(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, { services: { billing }, getTaskQueue }) => {
    const entitlement = await dispatch(callStore(() => billing.restore(), PROMPT_TIMEOUT_MS));
    if (!entitlement) return "failed";
    await getTaskQueue("entitlement")(async () => dispatch(entitlementChanged(entitlement)));
    await dispatch(flushStorage());
    return entitlement.plus ? "restored" : "nothingToRestore";
  };
}

export function openSubscriptionSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    try {
      await billing.openSubscriptionSettings();
    } catch {
      dispatch(toastShown(BILLING_MESSAGES.failed));
    }
  };
}
