import { act, screen } from "@testing-library/react-native";

import { fireNextCall } from "@/test/calls";
import { openCalls } from "@/test/openCalls";

it("acceptance check 3: Snooze lists a new call 10 minutes later and marks the original", async () => {
  const app = await openCalls();
  const id = await act(() => fireNextCall(app));

  await act(() => app.services.push.snooze(id));

  expect(screen.getByLabelText("09:58, Snoozed")).toBeOnTheScreen();
  expect(screen.getByLabelText("10:08, In 10 min")).toBeOnTheScreen();
});
