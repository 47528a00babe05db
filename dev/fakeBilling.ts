import type { ClockService } from "@/src/services/clockService";
import type { BillingService } from "@/src/services/billingService";

export function createFakeBilling(_clock: ClockService, _entitlement?: unknown): BillingService {
  return {};
}
