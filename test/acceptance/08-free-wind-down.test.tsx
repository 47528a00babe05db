import { act, screen, waitFor } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { playSeconds } from "@/test/renderSession";
import { getSavedSessions } from "@/test/session";

function getDimOpacity() {
  return getAnimatedStyle(screen.getByTestId("dim", { includeHiddenElements: true })).opacity;
}

it("acceptance check 8: a free Wind down lasts 5 minutes, dims and ends by itself", async () => {
  const { store, services } = await renderApp();
  await pressControl(/^Wind down/);
  expect(await screen.findByText("Length: 5 min")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Length")).toBeNull();

  await pressControl("Begin");
  expect(await screen.findByText("5 minutes left")).toBeOnTheScreen();
  expect(getDimOpacity()).toBeLessThan(0.5);

  playSeconds(services, 30);
  await waitFor(() => expect(getDimOpacity()).toBe(1));

  act(() => services.audio.advancePlayback(272_000));
  expect(screen.getByText("Good night")).toBeOnTheScreen();
  expect(getSavedSessions(store)).toMatchObject([{ completed: true, durationSec: 300 }]);
});
