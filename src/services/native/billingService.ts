import Constants from "expo-constants";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { type ActivePurchase, createStoreClient, type Product } from "@/modules/billing";
import type { PlanKind } from "@/src/lib/billing/offers";
import { type Entitlement, NO_ENTITLEMENT } from "@/src/lib/records/entitlement";
import type { BillingService } from "@/src/services/billingService";

/** The same ids are configured in App Store Connect and in the Play Console. */
const PRODUCTS: Record<PlanKind, Product> = {
  yearly: { id: "app.purrtide.plus.yearly", type: "subscription" },
  lifetime: { id: "app.purrtide.plus.lifetime", type: "nonConsumable" },
};

function toEntitlement(purchases: ActivePurchase[]): Entitlement {
  if (purchases.some(({ productId }) => productId === PRODUCTS.lifetime.id)) {
    return { plus: true, kind: "lifetime", expiresAt: null };
  }
  const subscription = purchases.find(({ productId }) => productId === PRODUCTS.yearly.id);
  if (!subscription) return NO_ENTITLEMENT;

  const { expiresAt, isTrial } = subscription;
  return {
    plus: true,
    kind: isTrial ? "trial" : "yearly",
    // StoreKit dates have fractional milliseconds, and a stored timestamp must be an integer.
    expiresAt: expiresAt === null ? null : Math.ceil(expiresAt),
  };
}

function getSubscriptionSettingsUrl(): string {
  if (Platform.OS === "ios") return "https://apps.apple.com/account/subscriptions";
  const query = `sku=${PRODUCTS.yearly.id}&package=${Constants.expoConfig?.android?.package}`;
  return `https://play.google.com/store/account/subscriptions?${query}`;
}

export function createBillingService(): BillingService {
  const client = createStoreClient();
  return {
    hasStore: true,
    async getOffers() {
      const [yearly, lifetime] = await Promise.all([
        client.getOffer(PRODUCTS.yearly),
        client.getOffer(PRODUCTS.lifetime),
      ]);
      return { yearly, lifetime };
    },
    purchase: (kind) => client.purchase(PRODUCTS[kind]),
    restore: async () => toEntitlement(await client.restorePurchases()),
    getEntitlement: async () => toEntitlement(await client.getActivePurchases()),
    onEntitlementChanged: (listener) => void client.onPurchasesChanged(listener),
    async openSubscriptionSettings() {
      await openURL(getSubscriptionSettingsUrl());
    },
  };
}
