import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushPromises } from "@/test/createTestStore";
import { pressButton } from "@/test/onboardingSteps";
import { renderApp } from "@/test/renderApp";

it("acceptance check 7: with health saving on, a completed session writes one mindful entry", async () => {
  const { services } = await renderApp();
  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Me" })));
  fireEvent.press(await screen.findByRole("switch", { name: /^Save mindful minutes/ }));
  await act(flushPromises);

  fireEvent.press(screen.getByRole("tab", { name: "Home" }));
  await pressButton("Three breaths");
  await screen.findByRole("button", { name: "Pause" });
  await act(async () => services.audio.advancePlayback(35_000));
  await screen.findByRole("button", { name: "Softer" });

  expect(services.health.writes).toMatchObject([{ minutes: 1 }]);
});
