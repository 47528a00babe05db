import { BOX_BREATHING, LONG_EXHALE } from "@/src/constants/patterns";
import { MINUTE_MS } from "@/src/constants/time";
import { NO_ENTITLEMENT } from "@/src/lib/records/entitlement";
import type { FeelingValue } from "@/src/lib/records/feeling";
import type { Session } from "@/src/lib/records/session";
import { resetPace } from "@/src/store/paceTuning/thunks";
import { savePattern } from "@/src/store/patterns/thunks";
import type { StoredState } from "@/src/store/persistence/storedState";
import { selectPattern } from "@/src/store/selectors/effectiveSettings";
import { feelingSaved, sessionSaved } from "@/src/store/slices/historySlice";
import { createTestStore, flushPromises } from "@/test/createTestStore";
import { createFeeling, createPattern, createSession } from "@/test/fixtures";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

const THREE_TIGHT: FeelingValue[] = ["tight", "tight", "tight"];

async function createTuningStore(state: StoredState = {}) {
  const { store, services } = await createTestStore({
    state: createOnboardedState({ entitlement: LIFETIME_ENTITLEMENT, ...state }),
  });

  /** Saves one session a minute. `null` is a session without a feeling. */
  function saveSessions(values: (FeelingValue | null)[], overrides: Partial<Session> = {}) {
    for (const value of values) {
      services.clock.advance(MINUTE_MS);
      const session = createSession({ startedAt: services.clock.getTime(), ...overrides });
      store.dispatch(sessionSaved(session));
      if (value) store.dispatch(feelingSaved(createFeeling(session, value)));
    }
  }

  const getExhale = (patternId?: string) => selectPattern(store.getState(), patternId).exhale;
  return { store, services, saveSessions, getExhale };
}

it.each<[(FeelingValue | null)[], number]>([
  [["tight", "tight"], 6],
  [["tight", "tight", "tight"], 7],
  [["tight", "softer", "tight", "same", "tight"], 7],
  [["tight", "softer", "softer", "softer", "tight", "tight"], 6],
  [["tight", null, null, null, "tight", "tight"], 6],
  [["tight", "tight", "tight", "tight", "tight"], 7],
  [["tight", "tight", "tight", "tight", "tight", "tight"], 8],
  [["tight", "tight", "tight", "softer", "softer", "softer"], 7],
])("after %j, the 6-second exhale lasts %d seconds", async (values, expected) => {
  const { saveSessions, getExhale } = await createTuningStore();

  saveSessions(values);

  expect(getExhale()).toBe(expected);
});

it("stops at 10 seconds", async () => {
  const { saveSessions, getExhale } = await createTuningStore();

  saveSessions(Array(18).fill("tight"));

  expect(getExhale()).toBe(10);
});

it("tunes each pattern from its own sessions", async () => {
  const { saveSessions, getExhale } = await createTuningStore();

  saveSessions(THREE_TIGHT, { patternId: BOX_BREATHING.id });
  saveSessions(["tight"]);

  expect([getExhale(BOX_BREATHING.id), getExhale(LONG_EXHALE.id)]).toEqual([5, 6]);
});

it("leaves sessions that ask for no feeling out of the last five", async () => {
  const { saveSessions, getExhale } = await createTuningStore();

  saveSessions(["tight", "tight"]);
  saveSessions([null, null, null], { kind: "windDown" });
  saveSessions([null, null, null], { completed: false });
  saveSessions(["tight"]);

  expect(getExhale()).toBe(7);
});

it("counts sessions from a clock that is ahead only once", async () => {
  const { saveSessions, getExhale } = await createTuningStore();

  saveSessions(THREE_TIGHT, { startedAt: Date.parse("2027-02-01") });
  saveSessions(["softer"]);

  expect(getExhale()).toBe(7);
});

it("explains a change to the user", async () => {
  const { store, saveSessions } = await createTuningStore();

  saveSessions(THREE_TIGHT);

  expect(store.getState().toast?.message).toContain("you'll now breathe out for 7 s");
});

it("needs three new tight sessions after a reset", async () => {
  const { store, saveSessions, getExhale } = await createTuningStore();
  saveSessions([...THREE_TIGHT, "tight", "tight"]);

  store.dispatch(resetPace(LONG_EXHALE));
  saveSessions(["tight", "tight"]);
  expect(getExhale()).toBe(6);

  saveSessions(["tight"]);
  expect(getExhale()).toBe(7);
});

it.each([
  ["keeps the tuning when a custom pattern is renamed", { name: "Low tide" }, 8],
  ["drops the tuning when a custom pattern's exhale is edited", { exhale: 5 }, 5],
])("%s", async (_name, changes, expected) => {
  const pattern = createPattern({ exhale: 7 });
  const { store, saveSessions, getExhale } = await createTuningStore({ patterns: [pattern] });
  saveSessions(THREE_TIGHT, { patternId: pattern.id });

  store.dispatch(savePattern({ ...pattern, ...changes }, pattern.id));

  expect(getExhale(pattern.id)).toBe(expected);
});

it("tunes nothing on the free tier", async () => {
  const { store, saveSessions } = await createTuningStore({ entitlement: NO_ENTITLEMENT });

  saveSessions(THREE_TIGHT);

  expect(store.getState().paceTuning).toEqual({});
});

it("tunes nothing after Plus has expired", async () => {
  const { store, services, saveSessions } = await createTuningStore();
  services.billing.expire();
  await flushPromises();

  saveSessions(THREE_TIGHT);

  expect(store.getState().paceTuning).toEqual({});
});
