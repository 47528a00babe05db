import { screen } from "@testing-library/react-native";

import { createEntries } from "@/test/historyFixtures";
import { openJourney } from "@/test/openJourney";

it("acceptance check 5: a free user's Journey counts only the last 7 days", async () => {
  const history = [
    ...createEntries("2027-01-01T10:00", ["tight", "tight", "softer"]),
    ...createEntries("2027-01-09T10:00", ["softer", "same"]),
  ];

  const { store } = await openJourney({ history });

  expect(screen.getByText("1 of 2 felt softer")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "0 tight" })).toBeOnTheScreen();
  expect(store.getState().history).toHaveLength(5);
});
