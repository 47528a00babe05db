import { act, screen } from "@testing-library/react-native";

import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";

it("acceptance check 7: with health saving on, a completed session writes one mindful entry", async () => {
  const { services } = await renderApp();
  await pressControl("Me", "tab");
  await pressControl(/^Save mindful minutes/, "switch");

  await pressControl("Home", "tab");
  await pressControl("Three breaths");
  await screen.findByRole("button", { name: "Pause" });
  await act(async () => services.audio.advancePlayback(35_000));
  await screen.findByRole("button", { name: "Softer" });

  expect(services.health.writes).toMatchObject([{ minutes: 1 }]);
});
