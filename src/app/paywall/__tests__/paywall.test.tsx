import { act, screen } from "@testing-library/react-native";

import { createFakeBilling, type FakeStoreMode } from "@/dev/fakeBilling";
import { flushPromises } from "@/test/createTestStore";
import { createFakeClock } from "@/test/fakes/fakeClock";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";

async function openPaywall(mode: FakeStoreMode = "online", { hasStore = true } = {}) {
  const billing = { ...createFakeBilling(createFakeClock()), hasStore };
  billing.setMode(mode);
  await renderApp({ services: { billing } });
  await pressControl("Me", "tab");
  await pressControl("Purrtide Plus");
  return billing;
}

it("starts the trial and shows when it ends", async () => {
  await openPaywall();

  await pressControl("Start free trial");

  expect(await screen.findByText("Welcome to Plus")).toBeOnTheScreen();
  expect(screen.getByText("Free trial until 18 January 2027")).toBeOnTheScreen();
});

it("loads the prices on Try again after the store was unreachable", async () => {
  const billing = await openPaywall("offline");
  expect(await screen.findByText("Can't reach the store, try again.")).toBeOnTheScreen();

  billing.setMode("online");
  await pressControl("Try again");

  expect(await screen.findByRole("radio", { name: /^Yearly, \$19\.99/ })).toBeChecked();
  expect(screen.queryByText("Can't reach the store, try again.")).toBeNull();
});

it("says that a cancelled purchase charged nothing", async () => {
  await openPaywall("cancelled");

  await pressControl("Start free trial");

  expect(await screen.findByText("Purchase cancelled. Nothing was charged.")).toBeOnTheScreen();
});

it("changes from pending to success when the purchase is approved", async () => {
  const billing = await openPaywall("pending");
  await pressControl("Start free trial");
  await screen.findByText(/^Waiting for the store/);

  await act(async () => {
    billing.approvePendingPurchase();
    await flushPromises();
  });

  expect(screen.getByText("Welcome to Plus")).toBeOnTheScreen();
});

it("says that there is nothing to restore", async () => {
  await openPaywall();
  await screen.findByRole("button", { name: "Start free trial" });

  await pressControl("Restore");

  expect(await screen.findByText("Nothing to restore on this store account.")).toBeOnTheScreen();
});

it("offers no purchase in a build without a store", async () => {
  await openPaywall("online", { hasStore: false });

  expect(await screen.findByText("Plus isn't available in the browser")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});
