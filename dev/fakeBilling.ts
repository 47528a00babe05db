import { addDays } from "date-fns/addDays";
import { addYears } from "date-fns/addYears";

import type { PlanKind } from "@/src/lib/billing/offers";
import {
  type Entitlement,
  isEntitlementActive,
  NO_ENTITLEMENT,
} from "@/src/lib/records/entitlement";
import type { BillingService } from "@/src/services/billingService";
import type { ClockService } from "@/src/services/clockService";
import type { StorageService } from "@/src/services/storageService";
import { readStoredState } from "@/src/store/persistence/readStoredState";

const TRIAL_DAYS = 7;
const RESPONSE_DELAYS_MS = { slow: 3000, unresponsive: 600_000 };

/** How the store answers. `cancelled` and `pending` affect purchases only. */
export type FakeStoreMode =
  "online" | "slow" | "unresponsive" | "offline" | "cancelled" | "pending";

export interface FakeBilling extends BillingService {
  getStatus(): { mode: FakeStoreMode; isTrialEligible: boolean };
  setMode(mode: FakeStoreMode): void;
  setTrialEligible(isTrialEligible: boolean): void;
  /** Adds a purchase made on another device. No event is emitted, so Restore finds it. */
  addPurchase(kind: PlanKind): void;
  /** Completes a purchase outside the app, as a renewal does. */
  grantPurchase(kind: PlanKind): void;
  approvePendingPurchase(): void;
  /** Ends the entitlement, as an expiry or a refund does. */
  expire(): void;
}

/** The dev app's store account starts with the cached entitlement, so that it survives a reload. */
export async function readCachedEntitlement(storage: StorageService): Promise<Entitlement> {
  try {
    const { state } = await readStoredState(await storage.readEntries());
    return state.entitlement ?? NO_ENTITLEMENT;
  } catch {
    // The app reports unreadable storage itself.
    return NO_ENTITLEMENT;
  }
}

export function createFakeBilling(
  clock: ClockService,
  initialEntitlement: Entitlement | Promise<Entitlement> = NO_ENTITLEMENT,
): FakeBilling {
  const listeners: (() => void)[] = [];
  let entitlement = initialEntitlement;
  let mode: FakeStoreMode = "online";
  let isTrialEligible = true;
  let pendingKind: PlanKind | null = null;

  async function waitForResponse(): Promise<void> {
    if (mode === "offline") throw new Error('The fake store is in mode "offline"');
    if (mode === "slow" || mode === "unresponsive") {
      const delayMs = RESPONSE_DELAYS_MS[mode];
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    await waitForResponse();
    const current = await entitlement;
    return isEntitlementActive(current, clock.getTime()) ? current : NO_ENTITLEMENT;
  }

  function addPurchase(kind: PlanKind): void {
    if (kind === "lifetime") {
      entitlement = { plus: true, kind, expiresAt: null };
      return;
    }
    const now = clock.getTime();
    entitlement = isTrialEligible
      ? { plus: true, kind: "trial", expiresAt: addDays(now, TRIAL_DAYS).getTime() }
      : { plus: true, kind, expiresAt: addYears(now, 1).getTime() };
    isTrialEligible = false;
  }

  function emitChange(): void {
    for (const listener of listeners) listener();
  }

  function grantPurchase(kind: PlanKind): void {
    addPurchase(kind);
    emitChange();
  }

  return {
    hasStore: true,
    async getOffers() {
      await waitForResponse();
      const trial = isTrialEligible ? { count: TRIAL_DAYS, unit: "day" as const } : null;
      return {
        yearly: { displayPrice: "$19.99", trial },
        lifetime: { displayPrice: "$49.99", trial: null },
      };
    },
    async purchase(kind) {
      await waitForResponse();
      if (mode === "pending") pendingKind = kind;
      if (mode === "pending" || mode === "cancelled") return mode;
      addPurchase(kind);
      return "purchased";
    },
    restore: getEntitlement,
    getEntitlement,
    onEntitlementChanged: (listener) => void listeners.push(listener),
    openSubscriptionSettings: waitForResponse,

    getStatus: () => ({ mode, isTrialEligible }),
    setMode(newMode) {
      mode = newMode;
    },
    setTrialEligible(newIsTrialEligible) {
      isTrialEligible = newIsTrialEligible;
    },
    addPurchase,
    grantPurchase,
    approvePendingPurchase() {
      if (pendingKind) grantPurchase(pendingKind);
      pendingKind = null;
    },
    expire() {
      entitlement = NO_ENTITLEMENT;
      emitChange();
    },
  };
}
