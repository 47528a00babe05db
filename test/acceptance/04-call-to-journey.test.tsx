import { act, screen } from "@testing-library/react-native";

import { fireNextCall } from "@/test/calls";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { playSeconds } from "@/test/renderSession";
import { getSavedSessions } from "@/test/session";

it("acceptance check 4: a call leads through three breaths and Softer to the Journey", async () => {
  const app = await renderApp();
  const callId = await act(() => fireNextCall(app));

  await act(() => app.services.push.tap(callId));
  await screen.findByText("Long exhale · breath 1 of 3");
  playSeconds(app.services, 31);
  expect(screen.getByText("Long exhale · breath 3 of 3")).toBeOnTheScreen();

  playSeconds(app.services, 1);
  await pressControl("Softer");
  await pressControl("Journey", "tab");

  expect(await screen.findByRole("img", { name: "1 softer" })).toBeOnTheScreen();
  expect(getSavedSessions(app.store)).toMatchObject([{ source: "call", callId, durationSec: 30 }]);
});
