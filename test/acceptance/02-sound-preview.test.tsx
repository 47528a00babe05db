import { screen } from "@testing-library/react-native";

import { openCalls } from "@/test/openCalls";
import { pressControl } from "@/test/pressControl";

it("acceptance check 2: the soft purr's preview plays without changing the selection", async () => {
  const { services } = await openCalls();

  await pressControl("Play soft purr");

  expect(services.audio.playedPreviews).toEqual(["softPurr"]);
  expect(screen.getByRole("radio", { name: "Sleepy purr" })).toBeChecked();
});
