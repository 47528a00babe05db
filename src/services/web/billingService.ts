import { NO_ENTITLEMENT } from "@/src/lib/records/entitlement";
import type { BillingService } from "@/src/services/billingService";

async function rejectStoreCall(): Promise<never> {
  throw new Error("The browser build has no store: check BillingService.hasStore first");
}

export function createBillingService(): BillingService {
  return {
    hasStore: false,
    getOffers: rejectStoreCall,
    purchase: rejectStoreCall,
    restore: rejectStoreCall,
    getEntitlement: async () => NO_ENTITLEMENT,
    onEntitlementChanged() {},
    openSubscriptionSettings: rejectStoreCall,
  };
}
