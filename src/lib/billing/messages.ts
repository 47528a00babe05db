import type { Entitlement } from "@/src/lib/records/entitlement";

export type PurchaseResult = "purchased" | "cancelled" | "pending" | "failed";
export type RestoreResult = "restored" | "nothingToRestore" | "failed";

export const BILLING_MESSAGES: Record<PurchaseResult | RestoreResult, string> = {
  purchased: "Your purchase is complete. Plus is on.",
  cancelled: "Purchase cancelled. Nothing was charged.",
  pending: "Waiting for the store to confirm your purchase. Plus turns on as soon as it does.",
  restored: "Your purchase is restored. Plus is on.",
  nothingToRestore: "Nothing to restore on this store account.",
  failed: "Can't reach the store, try again.",
};

/** Describes an active entitlement. The stores do not report whether a subscription will renew. */
export function describePlan(
  { kind, expiresAt }: Entitlement,
  formatDate: (time: number) => string,
): string {
  if (kind === "lifetime") return "Lifetime";
  const name = kind === "trial" ? "Free trial" : "Yearly, paid";
  return expiresAt === null ? "Yearly" : `${name} until ${formatDate(expiresAt)}`;
}
