import { act, screen } from "@testing-library/react-native";

import { createSampleHistory, SAMPLE_SIZES } from "@/dev/sampleHistory";
import { MINUTE_MS } from "@/src/constants/time";
import { summarizeRange } from "@/src/lib/journey/summarizeFeelings";
import type { AppStore } from "@/src/store/createStore";
import { feelingSaved, sessionSaved } from "@/src/store/slices/historySlice";
import { createFeeling, createSession, TEST_START_TIME } from "@/test/fixtures";
import { createEntries, createEntry } from "@/test/historyFixtures";
import { openJourney } from "@/test/openJourney";
import { pressControl } from "@/test/pressControl";
import { LIFETIME_ENTITLEMENT } from "@/test/storedState";

jest.mock("@/src/lib/journey/summarizeFeelings", () => {
  const actual = jest.requireActual("@/src/lib/journey/summarizeFeelings");
  return { ...actual, summarizeRange: jest.fn(actual.summarizeRange) };
});

const history = [
  ...createEntries("2026-12-29T15:00", ["softer", "tight", "same", "same"]),
  ...createEntries("2027-01-05T10:00", ["softer", "softer", "same"]),
];

function saveSofterSession(store: AppStore) {
  const session = createSession();
  return act(async () => {
    store.dispatch(sessionSaved(session));
    store.dispatch(feelingSaved(createFeeling(session)));
  });
}

it.each([
  ["no history", [], "Do your first three breaths to start your Journey."],
  ["nothing in the last 7 days", [createEntry("2027-01-01T10:00")], "A quiet 7 days"],
  ["no feelings", [createEntry("2027-01-10T10:00", null)], "1 session, no feelings yet"],
])("explains %s", async (_name, entries, expectedTitle) => {
  await openJourney({ history: entries });

  expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

it("gives a screen reader the counts of each bar", async () => {
  await openJourney({ history });

  expect(
    screen.getByRole("img", { name: "Long exhale: 2 softer, 1 same, 0 tight" }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("img", { name: "From 10:00: 2 softer, 1 same, 0 tight" }),
  ).toBeOnTheScreen();
});

describe("updates", () => {
  it("shows a saved feeling at once", async () => {
    const { store } = await openJourney({ history });

    await saveSofterSession(store);

    expect(screen.getByText("3 of 4 felt softer")).toBeOnTheScreen();
  });

  it("drops the oldest day at midnight", async () => {
    const { services } = await openJourney({ history });

    await act(async () => services.clock.setTime("2027-01-12T00:00:00+01:00"));

    expect(screen.getByText("A quiet 7 days")).toBeOnTheScreen();
  });

  it("does not summarise on a minute's tick", async () => {
    const { services } = await openJourney({ history });
    jest.mocked(summarizeRange).mockClear();

    await act(async () => services.clock.advance(MINUTE_MS));

    expect(summarizeRange).not.toHaveBeenCalled();
  });

  it("defers the summary until the tab is visible again", async () => {
    const { store } = await openJourney({ history });
    await pressControl("Home", "tab");
    jest.mocked(summarizeRange).mockClear();

    await saveSofterSession(store);
    expect(summarizeRange).not.toHaveBeenCalled();
    await pressControl("Journey", "tab");

    expect(screen.getByText("3 of 4 felt softer")).toBeOnTheScreen();
  });
});

describe("all weeks", () => {
  it("opens the Paywall for a free user from the example", async () => {
    await openJourney({ history });
    await pressControl(/^All weeks/);
    expect(screen.getByText("An example")).toBeOnTheScreen();

    await pressControl("Get all weeks");

    expect(await screen.findByRole("heading", { name: "Purrtide Plus" })).toBeOnTheScreen();
  });

  it("shows the change, the best pattern and the calmest hour with Plus", async () => {
    await openJourney({ history, entitlement: LIFETIME_ENTITLEMENT });

    expect(screen.getByText("67% felt softer last week")).toBeOnTheScreen();
    expect(screen.getByText("2 of 3, up from 25% the week before")).toBeOnTheScreen();
    expect(screen.getByText("Best so far")).toBeOnTheScreen();
    expect(screen.getByText("10:00–11:00")).toBeOnTheScreen();
  });

  it("pages to earlier weeks", async () => {
    const yearHistory = createSampleHistory(SAMPLE_SIZES.oneYear, TEST_START_TIME);
    await openJourney({ history: yearHistory, entitlement: LIFETIME_ENTITLEMENT });

    await pressControl("Earlier weeks");

    expect(screen.getByText("13 Jul 2026 to 5 Oct 2026")).toBeOnTheScreen();
  });

  it("switches to the last 7 days with Plus", async () => {
    await openJourney({ history, entitlement: LIFETIME_ENTITLEMENT });

    await pressControl("7 days", "radio");

    expect(screen.getByText("2 of 3 felt softer")).toBeOnTheScreen();
  });

  it("returns to the last 7 days when Plus expires", async () => {
    const expiresAt = TEST_START_TIME + MINUTE_MS;
    const { services } = await openJourney({
      history,
      entitlement: { plus: true, kind: "yearly", expiresAt },
    });
    expect(screen.getByText("Best so far")).toBeOnTheScreen();

    await act(async () => services.clock.setTime(expiresAt));

    expect(screen.getByText("2 of 3 felt softer")).toBeOnTheScreen();
    expect(screen.queryByText("Best so far")).toBeNull();
  });
});
