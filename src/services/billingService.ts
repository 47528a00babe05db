import type { Offers, PlanKind } from "@/src/lib/billing/offers";
import type { Entitlement } from "@/src/lib/records/entitlement";

/** The app store that sells Plus. Each promise rejects if the store is unreachable or fails. */
export interface BillingService {
  /** `false` in the browser build, which stays on the free tier. */
  hasStore: boolean;
  getOffers(): Promise<Offers>;
  /** Shows the store's purchase sheet. Call `getEntitlement` afterwards to confirm the purchase. */
  purchase(kind: PlanKind): Promise<"purchased" | "cancelled" | "pending">;
  /** Can show a sign-in prompt, so only a Restore button calls it. */
  restore(): Promise<Entitlement>;
  /** Also acknowledges new purchases, which Google Play otherwise refunds after three days. */
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` after a renewal, a refund, or the approval of a pending purchase. */
  onEntitlementChanged(listener: () => void): void;
  /** Opens the store's page on which the user changes or cancels the subscription. */
  openSubscriptionSettings(): Promise<void>;
}
