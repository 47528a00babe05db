import type { BillingService } from "@/src/services/billingService";

export function createBillingService(): BillingService {
  return {};
}
