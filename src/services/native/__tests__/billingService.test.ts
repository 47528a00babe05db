import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { type ActivePurchase, createStoreClient, type StoreClient } from "@/modules/billing";
import { createBillingService } from "@/src/services/native/billingService";

jest.mock("@/modules/billing", () => ({ createStoreClient: jest.fn() }));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { android: { package: "app.purrtide" } } }));

const YEARLY = { productId: "app.purrtide.plus.yearly", expiresAt: 5000, isTrial: false };
const LIFETIME = { productId: "app.purrtide.plus.lifetime", expiresAt: null, isTrial: false };

function createService(purchases: ActivePurchase[] = []) {
  const client: jest.Mocked<StoreClient> = {
    getOffer: jest.fn(async ({ type }) => ({
      displayPrice: type === "subscription" ? "€20" : "€50",
      price: type === "subscription" ? 20 : 50,
      currencyCode: "EUR",
      trial: null,
    })),
    purchase: jest.fn().mockResolvedValue("pending"),
    getActivePurchases: jest.fn().mockResolvedValue(purchases),
    restorePurchases: jest.fn().mockResolvedValue(purchases),
    onPurchasesChanged: jest.fn(),
  };
  jest.mocked(createStoreClient).mockReturnValue(client);
  return { client, billing: createBillingService() };
}

it.each([
  ["no purchase", [], { plus: false, kind: "none", expiresAt: null }],
  [
    "an unknown product",
    [{ ...LIFETIME, productId: "other" }],
    { plus: false, kind: "none", expiresAt: null },
  ],
  ["a subscription", [YEARLY], { plus: true, kind: "yearly", expiresAt: 5000 }],
  ["a trial", [{ ...YEARLY, isTrial: true }], { plus: true, kind: "trial", expiresAt: 5000 }],
  [
    "a subscription without an expiry date",
    [{ ...YEARLY, expiresAt: null }],
    { plus: true, kind: "yearly", expiresAt: null },
  ],
  [
    "an expiry date with fractional milliseconds",
    [{ ...YEARLY, expiresAt: 5000.25 }],
    { plus: true, kind: "yearly", expiresAt: 5001 },
  ],
  ["both plans", [YEARLY, LIFETIME], { plus: true, kind: "lifetime", expiresAt: null }],
])("derives the entitlement from %s", async (_name, purchases, expected) => {
  const { billing } = createService(purchases);

  expect(await billing.getEntitlement()).toEqual(expected);
});

it("rejects when the store fails, instead of reporting no entitlement", async () => {
  const { billing, client } = createService();
  client.getActivePurchases.mockRejectedValue(new Error("SERVICE_UNAVAILABLE"));

  await expect(billing.getEntitlement()).rejects.toThrow("SERVICE_UNAVAILABLE");
});

it("returns the store's price for each plan", async () => {
  const { billing } = createService();

  expect(await billing.getOffers()).toMatchObject({
    yearly: { displayPrice: "€20" },
    lifetime: { displayPrice: "€50" },
  });
});

it("buys lifetime as a non-consumable and returns the store's outcome", async () => {
  const { billing, client } = createService();

  expect(await billing.purchase("lifetime")).toBe("pending");
  expect(client.purchase).toHaveBeenCalledWith({
    id: "app.purrtide.plus.lifetime",
    type: "nonConsumable",
  });
});

it("makes the call that can prompt for sign-in only on restore", async () => {
  const { billing, client } = createService([LIFETIME]);

  await billing.getEntitlement();
  expect(client.restorePurchases).not.toHaveBeenCalled();

  expect((await billing.restore()).kind).toBe("lifetime");
  expect(client.restorePurchases).toHaveBeenCalledTimes(1);
});

it("forwards the store's change events", () => {
  const { billing, client } = createService();
  const listener = jest.fn();
  billing.onEntitlementChanged(listener);

  client.onPurchasesChanged.mock.calls[0]?.[0]();

  expect(listener).toHaveBeenCalledTimes(1);
});

it("opens the subscription page of the platform's store", async () => {
  await createService().billing.openSubscriptionSettings();

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://apps.apple.com/account/subscriptions",
      android:
        "https://play.google.com/store/account/subscriptions?sku=app.purrtide.plus.yearly&package=app.purrtide",
    }),
  );
});
