import { createFakeBilling, readCachedEntitlement } from "@/dev/fakeBilling";
import { DAY_MS, MINUTE_MS } from "@/src/constants/time";
import { type Entitlement, NO_ENTITLEMENT } from "@/src/lib/records/entitlement";
import { selectPlanDescription } from "@/src/store/billing/selectors";
import {
  loadOffers,
  purchasePlan,
  refreshEntitlement,
  restorePurchase,
} from "@/src/store/billing/thunks";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { createTestStore, flushPromises } from "@/test/createTestStore";
import { createFakeClock } from "@/test/fakes/fakeClock";
import { createFakeLifecycle } from "@/test/fakes/fakeLifecycle";
import { TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

const TRIAL: Entitlement = { plus: true, kind: "trial", expiresAt: TEST_START_TIME + 7 * DAY_MS };

function createStoreWithEntitlement(entitlement: Entitlement) {
  return createTestStore({ state: createOnboardedState({ entitlement }) });
}

afterEach(() => jest.useRealTimers());

describe("purchasePlan", () => {
  it.each([
    ["yearly", true, "Free trial until 18 January 2027"],
    ["yearly", false, "Yearly, paid until 11 January 2028"],
    ["lifetime", true, "Lifetime"],
  ] as const)("buys %s with trial eligibility %s as %j", async (kind, isEligible, expected) => {
    const { store, services } = await createTestStore();
    services.billing.setTrialEligible(isEligible);

    expect(await store.dispatch(purchasePlan(kind))).toBe("purchased");
    expect(selectPlanDescription(store.getState())).toBe(expected);
  });

  it.each([
    ["cancelled", "cancelled"],
    ["pending", "pending"],
    ["offline", "failed"],
  ] as const)("grants nothing when the store is %s", async (mode, expected) => {
    const { store, services } = await createTestStore();
    services.billing.setMode(mode);

    expect(await store.dispatch(purchasePlan("lifetime"))).toBe(expected);
    expect(selectIsPlus(store.getState())).toBe(false);
  });

  it("does not open the store's sheet on a device that is offline", async () => {
    const { store, services } = await createTestStore();
    const purchase = jest.spyOn(services.billing, "purchase");
    services.network.setOnline(false);

    expect(await store.dispatch(purchasePlan("lifetime"))).toBe("failed");
    expect(purchase).not.toHaveBeenCalled();
  });

  it("grants Plus when a pending purchase is approved", async () => {
    const { store, services } = await createTestStore();
    services.billing.setMode("pending");
    await store.dispatch(purchasePlan("lifetime"));

    services.billing.approvePendingPurchase();
    await flushPromises();

    expect(selectIsPlus(store.getState())).toBe(true);
  });

  it("reports a paid purchase as pending when its confirmation fails", async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.billing, "getEntitlement").mockRejectedValue(new Error("Disconnected"));

    expect(await store.dispatch(purchasePlan("lifetime"))).toBe("pending");
  });

  it("grants Plus when the purchase completes after the timeout", async () => {
    const { store, services } = await createTestStore();
    jest.useFakeTimers();
    services.billing.setMode("unresponsive");
    const result = store.dispatch(purchasePlan("lifetime"));
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(await result).toBe("failed");

    services.billing.setMode("online");
    await jest.advanceTimersByTimeAsync(8 * MINUTE_MS);

    expect(selectIsPlus(store.getState())).toBe(true);
  });
});

describe("loadOffers", () => {
  it("gives up after 10 seconds", async () => {
    const { store, services } = await createTestStore();
    jest.useFakeTimers();
    services.billing.setMode("unresponsive");

    const offers = store.dispatch(loadOffers());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await offers).toBeNull();
  });
});

describe("restorePurchase", () => {
  it("finds a purchase made on another device", async () => {
    const { store, services } = await createTestStore();
    services.billing.addPurchase("lifetime");

    expect(await store.dispatch(restorePurchase())).toBe("restored");
    expect(selectIsPlus(store.getState())).toBe(true);
  });

  it("reports an account without purchases", async () => {
    const { store } = await createTestStore();

    expect(await store.dispatch(restorePurchase())).toBe("nothingToRestore");
  });

  it("keeps Plus when the store is unreachable", async () => {
    const { store, services } = await createStoreWithEntitlement(LIFETIME_ENTITLEMENT);
    services.billing.setMode("offline");

    expect(await store.dispatch(restorePurchase())).toBe("failed");
    expect(selectIsPlus(store.getState())).toBe(true);
  });
});

describe("the cached entitlement", () => {
  it("is refreshed on each foreground", async () => {
    const { store, services } = await createTestStore();
    services.billing.addPurchase("lifetime");

    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(selectIsPlus(store.getState())).toBe(true);
  });

  it("is refreshed on a launch in the background", async () => {
    const billing = createFakeBilling(createFakeClock(), LIFETIME_ENTITLEMENT);

    const { store } = await createTestStore({
      services: { billing, lifecycle: createFakeLifecycle(false) },
    });

    expect(selectIsPlus(store.getState())).toBe(true);
  });

  it("is revoked by a refund", async () => {
    const { store, services } = await createStoreWithEntitlement(LIFETIME_ENTITLEMENT);

    services.billing.expire();
    await flushPromises();

    expect(selectIsPlus(store.getState())).toBe(false);
  });

  it("holds until its expiry time in an open app that is offline", async () => {
    const { store, services } = await createStoreWithEntitlement(TRIAL);
    services.billing.setMode("offline");

    services.clock.advance(7 * DAY_MS - MINUTE_MS);
    expect(selectIsPlus(store.getState())).toBe(true);

    services.clock.advance(MINUTE_MS);
    expect(selectIsPlus(store.getState())).toBe(false);
  });

  it("picks up a renewal when the cached period ends", async () => {
    const { store, services } = await createStoreWithEntitlement(TRIAL);
    services.billing.setTrialEligible(false);
    services.billing.addPurchase("yearly");

    services.clock.advance(7 * DAY_MS);
    await flushPromises();

    expect(selectPlanDescription(store.getState())).toBe("Yearly, paid until 11 January 2028");
  });

  it("is not overwritten by a slow answer from before a purchase", async () => {
    const { store, services } = await createTestStore();
    let resolveQuery: (entitlement: Entitlement) => void = () => {};
    const slowQuery = new Promise<Entitlement>((resolve) => (resolveQuery = resolve));
    jest.spyOn(services.billing, "getEntitlement").mockReturnValueOnce(slowQuery);
    void store.dispatch(refreshEntitlement());
    void store.dispatch(purchasePlan("lifetime"));
    await flushPromises();

    resolveQuery(NO_ENTITLEMENT);
    await flushPromises();

    expect(selectIsPlus(store.getState())).toBe(true);
  });

  it("seeds the dev app's fake store after a reload", async () => {
    const { store, services } = await createTestStore();
    await store.dispatch(purchasePlan("lifetime"));

    const billing = createFakeBilling(services.clock, readCachedEntitlement(services.storage));

    expect((await billing.getEntitlement()).kind).toBe("lifetime");
  });
});
