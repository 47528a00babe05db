import { act, screen } from "@testing-library/react-native";

import { playSeconds, renderAppInSession } from "@/test/renderSession";

it("acceptance check 6: the wave continues on a locked device until the third breath ends", async () => {
  const { services } = await renderAppInSession();
  playSeconds(services, 5);

  await act(async () => services.lifecycle.setForeground(false));
  act(() => services.audio.advancePlayback(26_750));
  expect(services.audio.getAudibleSources()).toEqual(["track"]);

  act(() => services.audio.advancePlayback(2250));
  expect(services.audio.getOpenPlayers()).toEqual([]);

  await act(async () => services.lifecycle.setForeground(true));
  expect(screen.getByText("How does it feel now?")).toBeOnTheScreen();
});
