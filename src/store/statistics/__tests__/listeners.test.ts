import { MINUTE_MS } from "@/src/constants/time";
import { ApiError } from "@/src/services/apiService";
import { statisticsEventOccurred } from "@/src/store/actions";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";
import { createTestStore, flushPromises, type TestServices } from "@/test/createTestStore";

async function leaveAndReturn({ lifecycle }: TestServices) {
  lifecycle.setForeground(false);
  await flushPromises();
  lifecycle.setForeground(true);
  await flushPromises();
}

it("sends one report that holds only the counts", async () => {
  const { store, services } = await createTestStore();
  store.dispatch(statisticsEventOccurred("callAnswered"));
  store.dispatch(statisticsEventOccurred("callAnswered"));
  store.dispatch(statisticsEventOccurred("letterOpened"));

  await leaveAndReturn(services);

  expect(services.api.requests).toEqual([
    { name: "reportStatistics", parameters: [{ counts: { callAnswered: 2, letterOpened: 1 } }] },
  ]);
});

it("sends a report within 15 minutes while the app stays open", async () => {
  const { store, services } = await createTestStore();
  store.dispatch(statisticsEventOccurred("letterOpened"));

  services.clock.advance(15 * MINUTE_MS);
  await flushPromises();

  expect(services.api.requests).toHaveLength(1);
});

it("sends nothing before onboarding is complete", async () => {
  const { store, services } = await createTestStore({ state: {} });
  store.dispatch(statisticsEventOccurred("paywallOpened"));

  await leaveAndReturn(services);

  expect(services.api.requests).toEqual([]);
});

it("counts nothing while statistics are off", async () => {
  const { store, services } = await createTestStore();
  store.dispatch(preferencesChanged({ analytics: false }));
  store.dispatch(statisticsEventOccurred("letterOpened"));
  store.dispatch(preferencesChanged({ analytics: true }));

  await leaveAndReturn(services);

  expect(services.api.requests).toEqual([]);
});

it("discards unsent counts when statistics are turned off", async () => {
  const { store, services } = await createTestStore();
  store.dispatch(statisticsEventOccurred("letterOpened"));
  store.dispatch(preferencesChanged({ analytics: false }));

  await leaveAndReturn(services);

  expect(services.api.requests).toEqual([]);
});

it("drops a report that fails", async () => {
  const { store, services } = await createTestStore();
  services.api.setInterceptor(() => Promise.reject(new ApiError("unreachable")));
  store.dispatch(statisticsEventOccurred("letterOpened"));

  await leaveAndReturn(services);

  expect(services.api.requests).toHaveLength(1);
  expect(store.getState().statistics).toEqual({});
});

it("keeps the counts while the device is offline", async () => {
  const { store, services } = await createTestStore();
  services.network.setOnline(false);
  store.dispatch(statisticsEventOccurred("letterOpened"));

  await leaveAndReturn(services);

  expect(store.getState().statistics).toEqual({ letterOpened: 1 });
});

it("stops counting at the server's limit", async () => {
  const { store } = await createTestStore({ state: { statistics: { callSnoozed: 1000 } } });

  store.dispatch(statisticsEventOccurred("callSnoozed"));

  expect(store.getState().statistics).toEqual({ callSnoozed: 1000 });
});
