import { screen } from "@testing-library/react-native";

import { createFakeBilling } from "@/dev/fakeBilling";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { createFakeClock } from "@/test/fakes/fakeClock";
import { createFakeNetwork } from "@/test/fakes/fakeNetwork";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";

it("acceptance check 10: lifetime stays active after a restart offline", async () => {
  const { services } = await renderApp();
  await pressControl("Me", "tab");
  await pressControl("Purrtide Plus");
  await pressControl(/^Lifetime/, "radio");
  await pressControl("Buy lifetime");
  await screen.findByText("Welcome to Plus");
  await screen.unmountAsync();

  const billing = createFakeBilling(createFakeClock());
  const network = createFakeNetwork();
  billing.setMode("offline");
  network.setOnline(false);
  const { store } = await renderApp({ services: { storage: services.storage, billing, network } });
  await pressControl("Me", "tab");

  expect(await screen.findByRole("button", { name: "Purrtide Plus, Lifetime" })).toBeOnTheScreen();
  expect(selectIsPlus(store.getState())).toBe(true);
});
