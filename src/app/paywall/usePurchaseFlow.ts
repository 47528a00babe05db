import { useEffect, useState } from "react";

import { useAppDispatch } from "@/src/hooks/store";
import type { PurchaseResult, RestoreResult } from "@/src/lib/billing/messages";
import type { Offers, PlanKind } from "@/src/lib/billing/offers";
import { loadOffers, purchasePlan, restorePurchase } from "@/src/store/billing/thunks";

type Activity = "loading" | "purchasing" | "restoring";

interface PurchaseFlow {
  /** `null` while loading, and after the store could not be reached. */
  offers: Offers | null;
  /** The store call in progress. */
  activity: Activity | null;
  /** The result of the last store call, if there is one to report. */
  result: PurchaseResult | RestoreResult | null;
  reloadOffers: () => void;
  purchase: (kind: PlanKind) => void;
  restore: () => void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const [offers, setOffers] = useState<Offers | null>(null);
  const [activity, setActivity] = useState<Activity | null>("loading");
  const [result, setResult] = useState<PurchaseFlow["result"]>(null);

  useEffect(() => {
    if (activity !== "loading") return;
    void dispatch(loadOffers()).then((loadedOffers) => {
      setOffers(loadedOffers);
      setResult(loadedOffers ? null : "failed");
      setActivity(null);
    });
  }, [activity, dispatch]);

  async function runActivity(
    newActivity: Activity,
    callStore: () => Promise<PurchaseFlow["result"]>,
  ): Promise<void> {
    if (activity) return;
    setResult(null);
    setActivity(newActivity);
    setResult(await callStore());
    setActivity(null);
  }

  return {
    offers,
    activity,
    result,
    reloadOffers() {
      setResult(null);
      setActivity("loading");
    },
    purchase: (kind) => runActivity("purchasing", () => dispatch(purchasePlan(kind))),
    restore: () => runActivity("restoring", () => dispatch(restorePurchase())),
  };
}
