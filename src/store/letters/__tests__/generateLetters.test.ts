import { getWeekStart } from "@/src/lib/journey/calendar";
import { summarizeFeelings } from "@/src/lib/journey/summarizeFeelings";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";
import { appForegrounded, recordsMerged } from "@/src/store/actions";
import type { AppStore } from "@/src/store/createStore";
import type { StoredState } from "@/src/store/persistence/storedState";
import { createTestStore, type TestStoreOptions } from "@/test/createTestStore";
import { createFakeClock } from "@/test/fakes/fakeClock";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { createFakeLifecycle } from "@/test/fakes/fakeLifecycle";
import { createCat, createRecordSet, TEST_START_TIME } from "@/test/fixtures";
import { createEntries, createEntry } from "@/test/historyFixtures";
import { createOnboardedState } from "@/test/storedState";

import { selectHasUnreadLetter, selectLetters } from "../selectors";
import { markLetterOpened } from "../thunks";

const NEXT_MONDAY = Date.parse("2027-01-18T08:00:00+01:00");

function launchStore(state: StoredState = {}, services?: TestStoreOptions["services"]) {
  return createTestStore({ state: createOnboardedState(state), services });
}

function getWeekStarts(store: AppStore) {
  return selectLetters(store.getState()).map(({ weekStart }) => weekStart);
}

/** Merges `history`, and the letters of `sender`, as one sync page. */
function mergeEntries(store: AppStore, history: HistoryEntry[], sender?: AppStore) {
  const records = createRecordSet({
    sessions: history.map(({ session }) => session),
    feelings: history.flatMap(({ feeling }) => feeling ?? []),
    letters: sender?.getState().letters.items ?? [],
  });
  store.dispatch(recordsMerged({ records, origin: "sync" }));
}

describe("when a letter is generated", () => {
  it("generates none before Monday 08:00", async () => {
    const { store, services } = await launchStore();

    services.clock.setTime("2027-01-18T07:59:00+01:00");
    store.dispatch(appForegrounded());

    expect(store.getState().letters.items).toEqual([]);
  });

  it("generates one at Monday 08:00 in an open app", async () => {
    const { store, services } = await launchStore();

    services.clock.setTime(NEXT_MONDAY);

    expect(getWeekStarts(store)).toEqual(["2027-01-11"]);
  });

  it("uses 08:00 local time on the day after a change to summer time", async () => {
    const { store, services } = await launchStore();

    services.clock.setTime("2027-03-29T08:00:00+02:00");

    expect(getWeekStarts(store)[0]).toBe("2027-03-22");
  });

  it("generates each missed letter on foreground", async () => {
    const { store, services } = await launchStore();
    services.clock.setTime("2027-01-27T12:00:00+01:00", { areTimersFrozen: true });

    services.lifecycle.setForeground(true);

    expect(getWeekStarts(store)).toEqual(["2027-01-18", "2027-01-11"]);
  });

  it("generates and stores one in the background task", async () => {
    const lifecycle = createFakeLifecycle(false);
    const { services } = await launchStore({}, { clock: createFakeClock(NEXT_MONDAY), lifecycle });

    await services.backgroundTask.run();

    expect(services.storage.values.get("letters")).toContain('"weekStart":"2027-01-11"');
  });

  it("generates one for a merged week", async () => {
    const { store } = await launchStore();

    mergeEntries(store, [createEntry("2026-12-23T10:00")]);

    expect(getWeekStarts(store)).toEqual(["2026-12-21"]);
  });

  it("bounds the letters of a cat and a session dated 1970", async () => {
    const { store } = await launchStore({
      cat: createCat({ createdAt: 0 }),
      history: [createEntry("1970-01-01T10:00")],
    });

    expect(getWeekStarts(store)).toHaveLength(8);
  });
});

describe("in en-US, with sessions on Sunday 17 January 23:30 and Monday 00:30", () => {
  const history = [
    createEntry("2027-01-17T23:30", "softer"),
    createEntry("2027-01-18T00:30", "tight"),
  ];

  async function launchInUnitedStatesLocale() {
    const device = createFakeDevice({
      getLocale: () => ({ languageTag: "en-US", uses24HourClock: false }),
    });
    const { store } = await launchStore(
      { history },
      { device, clock: createFakeClock(NEXT_MONDAY) },
    );
    return store.getState();
  }

  it("has only the first in the letter of 11 January", async () => {
    const state = await launchInUnitedStatesLocale();

    expect(selectLetters(state)).toMatchObject([
      { weekStart: "2027-01-11", text: expect.stringContaining("once last week, on Sunday") },
    ]);
  });

  it("has only the first in the Journey's week of 11 January", async () => {
    const state = await launchInUnitedStatesLocale();

    const { byWeekNumber } = summarizeFeelings(state.history);

    expect(Array.from(byWeekNumber, ([week, counts]) => [getWeekStart(week), counts])).toEqual([
      ["2027-01-11", { tight: 0, same: 0, softer: 1 }],
      ["2027-01-18", { tight: 1, same: 0, softer: 0 }],
    ]);
  });
});

describe("regeneration", () => {
  const history = [createEntry("2027-01-05T10:00")];

  it("computes the source hash that other app versions compute", async () => {
    const { store } = await launchStore({ history });

    expect(store.getState().letters.items[0].sourceHash).toBe("2-a9999a47");
  });

  it("keeps a letter when only a later week changes", async () => {
    const { store } = await launchStore({ history });
    const { items } = store.getState().letters;

    mergeEntries(store, [createEntry("2027-01-11T07:00")]);

    expect(store.getState().letters.items).toBe(items);
  });

  it("regenerates a letter when the week before it changes", async () => {
    const { store } = await launchStore({ history });

    mergeEntries(store, createEntries("2026-12-30T10:00", [null, null, null]));

    expect(selectLetters(store.getState())[0].text).toContain("two visits fewer");
  });

  it("regenerates a letter when a feeling changes its value", async () => {
    const { store } = await launchStore({ history });
    const [{ session, feeling }] = history;

    mergeEntries(store, [{ session, feeling: { ...feeling!, value: "tight" } }]);

    expect(selectLetters(store.getState())[0].text).toContain("you felt tight");
  });

  it("keeps a synced letter whose sessions have not all arrived", async () => {
    const { store: sender } = await launchStore({
      history: [...history, createEntry("2027-01-06T10:00")],
    });
    const { store: receiver } = await launchStore();

    mergeEntries(receiver, history, sender);

    expect(receiver.getState().letters.items).toEqual(sender.getState().letters.items);
  });

  it("keeps a synced letter about as many sessions if the history is unchanged", async () => {
    const { store: sender } = await launchStore(
      { history: [createEntry("2027-01-06T10:00")] },
      { clock: createFakeClock(TEST_START_TIME + 1) },
    );
    const { store: receiver } = await launchStore({ history });

    mergeEntries(receiver, [], sender);

    expect(receiver.getState().letters.items).toEqual(sender.getState().letters.items);
  });

  it("replaces a synced letter about fewer sessions", async () => {
    const clock = createFakeClock(TEST_START_TIME + 1);
    const { store: sender } = await launchStore({ history }, { clock });
    const { store: receiver } = await launchStore({
      history: [...history, createEntry("2027-01-06T10:00")],
    });

    mergeEntries(receiver, [], sender);

    expect(receiver.getState().letters.items[0].sourceHash).toMatch(/^4-/);
  });

  it("settles on two devices after one exchange", async () => {
    const { store: first } = await launchStore({ history });
    const { store: second } = await launchStore({
      history: [createEntry("2027-01-06T10:00", "same")],
    });
    mergeEntries(second, first.getState().history, first);
    const settledLetters = second.getState().letters.items;

    mergeEntries(first, second.getState().history, second);
    mergeEntries(second, first.getState().history, first);

    expect(first.getState().letters.items).toEqual(settledLetters);
    expect(second.getState().letters.items).toBe(settledLetters);
  });
});

describe("selectHasUnreadLetter", () => {
  const history = [createEntry("2026-12-29T10:00"), createEntry("2027-01-05T10:00")];

  it.each([
    ["the latest letter", "2027-01-04", false],
    ["an earlier letter", "2026-12-28", true],
  ])("after opening %s", async (_name, weekStart, expected) => {
    const { store } = await launchStore({ history });

    store.dispatch(markLetterOpened(weekStart));

    expect(selectHasUnreadLetter(store.getState())).toBe(expected);
  });

  it("reports a new letter after one was opened while this clock was a year ahead", async () => {
    const clock = createFakeClock(Date.parse("2028-01-17T08:00:00+01:00"));
    const { store } = await launchStore({}, { clock });
    store.dispatch(markLetterOpened("2028-01-10"));

    clock.setTime(NEXT_MONDAY);

    expect(selectHasUnreadLetter(store.getState())).toBe(true);
  });

  it("ignores a letter from a device whose clock is ahead", async () => {
    const { store: sender } = await launchStore({}, { clock: createFakeClock(NEXT_MONDAY) });
    const { store: receiver } = await launchStore();

    mergeEntries(receiver, [], sender);

    expect(selectHasUnreadLetter(receiver.getState())).toBe(false);
  });
});
