import { fireEvent, screen } from "@testing-library/react-native";

import { BOX_BREATHING } from "@/src/constants/patterns";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";

async function renderBreathing() {
  const app = await renderApp();
  await pressControl("Me", "tab");
  await pressControl(/^Breathing/);
  await screen.findByRole("radio", { name: "Long exhale, In 4, out 6", checked: true });
  return app;
}

describe("Breathing", () => {
  it("stores the chosen pattern", async () => {
    const { store } = await renderBreathing();

    fireEvent.press(screen.getByRole("radio", { name: /^Box breathing/ }));

    expect(store.getState().preferences.patternId).toBe(BOX_BREATHING.id);
  });

  it("turns on the purr after each breath", async () => {
    const { store } = await renderBreathing();

    fireEvent.press(screen.getByRole("switch", { name: /^Purr after each breath/ }));

    expect(store.getState().cat?.purrAfterBreath).toBe(true);
  });
});
