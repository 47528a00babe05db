import { act, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/src/constants/time";
import { selectHasUnreadLetter } from "@/src/store/letters/selectors";
import { TEST_START_TIME } from "@/test/fixtures";
import { createEntries, createEntry } from "@/test/historyFixtures";
import { openJourney } from "@/test/openJourney";
import { pressControl } from "@/test/pressControl";
import { LIFETIME_ENTITLEMENT } from "@/test/storedState";

const history = [
  createEntry("2026-12-29T15:00"),
  ...createEntries("2027-01-05T10:00", ["softer", "softer", "same"]),
];

async function pressButtons(...names: RegExp[]) {
  for (const name of names) await pressControl(name);
}

it("says when the first letter comes", async () => {
  await openJourney({ history: [createEntry("2027-01-11T07:00")] });

  await pressButtons(/^A letter from Miso/);

  expect(
    await screen.findByText(/first letter comes on Monday,? 18 January at 08:00/),
  ).toBeOnTheScreen();
});

it("marks the letter as read", async () => {
  const { store } = await openJourney({ history });

  await pressButtons(/^A letter from Miso, Week of 4 January, new$/);
  await screen.findByText("Dear you,");

  expect(selectHasUnreadLetter(store.getState())).toBe(false);
});

describe("free", () => {
  it("shows only the short letter", async () => {
    await openJourney({ history });

    await pressButtons(/^A letter from Miso/);

    expect(await screen.findByText(/two of the three times/)).toBeOnTheScreen();
    expect(screen.queryByText(/Long exhale/)).toBeNull();
  });

  it.each([
    ["the full letter", [/^The full letter/, /^Get the full letter/]],
    ["an earlier letter", [/^Earlier letters/, /^Week of 28 December 2026/]],
  ])("opens the Paywall on choosing %s", async (_name, buttonNames) => {
    await openJourney({ history });

    await pressButtons(/^A letter from Miso/, ...buttonNames);

    expect(await screen.findByRole("heading", { name: "Purrtide Plus" })).toBeOnTheScreen();
  });
});

it("shows an earlier letter in full with Plus", async () => {
  await openJourney({ history, entitlement: LIFETIME_ENTITLEMENT });

  await pressButtons(/^Letters from Miso, 2 weeks/, /^Week of 28 December 2026/);

  expect(await screen.findByText(/the week before/)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Week of 28 December 2026" })).toBeOnTheScreen();
});

it("returns to the latest short letter when Plus expires", async () => {
  const expiresAt = TEST_START_TIME + MINUTE_MS;
  const { services } = await openJourney({
    history,
    entitlement: { plus: true, kind: "yearly", expiresAt },
  });
  await pressButtons(/^Letters from Miso/, /^Week of 28 December 2026/);
  await screen.findByText("Dear you,");

  await act(async () => services.clock.setTime(expiresAt));

  expect(screen.getByRole("heading", { name: "Week of 4 January" })).toBeOnTheScreen();
  expect(screen.queryByText(/the week before/)).toBeNull();
});
