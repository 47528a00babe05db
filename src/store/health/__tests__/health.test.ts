import { DEFAULT_PREFERENCES } from "@/src/lib/records/preferences";
import { appForegrounded, recordsMerged } from "@/src/store/actions";
import { answerFeeling } from "@/src/store/session/finishSession";
import { startSession } from "@/src/store/session/startSession";
import { sessionSaved } from "@/src/store/slices/historySlice";
import { createTestStore, flushPromises, type TestApp } from "@/test/createTestStore";
import { createRecordSet, createSession, TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState } from "@/test/storedState";

import { enableHealthSaving } from "../thunks";

const DENIAL_MESSAGE =
  "Saving is off. Allow Purrtide to write mindful minutes in Health, then try again.";

function createStoreWithHealthOn() {
  const preferences = { ...DEFAULT_PREFERENCES, healthSync: true };
  return createTestStore({ state: createOnboardedState({ preferences }) });
}

async function completeSession({ store, services }: TestApp) {
  store.dispatch(startSession({ kind: "threeBreaths", source: "home" }));
  await flushPromises();
  services.audio.advancePlayback(35_000);
  await flushPromises();
}

describe("the health permission", () => {
  it("turns saving on when it is granted", async () => {
    const { store } = await createTestStore();

    await store.dispatch(enableHealthSaving());

    expect(store.getState().preferences.healthSync).toBe(true);
  });

  it("leaves saving off, with a message, when it is denied", async () => {
    const { store, services } = await createTestStore();
    services.health.setMode("denied");

    await store.dispatch(enableHealthSaving());

    expect(store.getState().preferences.healthSync).toBe(false);
    expect(store.getState().toast?.message).toBe(DENIAL_MESSAGE);
  });

  it("counts as denied when the request rejects", async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.health, "requestPermission").mockRejectedValue(new Error("Unsupported"));

    await store.dispatch(enableHealthSaving());

    expect(store.getState().toast?.message).toBe(DENIAL_MESSAGE);
  });

  it("turns saving off on the next foreground after a revocation", async () => {
    const { store, services } = await createStoreWithHealthOn();
    services.health.setMode("denied");

    store.dispatch(appForegrounded());
    await flushPromises();

    expect(store.getState().preferences.healthSync).toBe(false);
  });

  it("leaves saving on when it cannot be queried", async () => {
    const { store, services } = await createStoreWithHealthOn();
    jest.spyOn(services.health, "hasPermission").mockRejectedValue(new Error("Updating"));

    store.dispatch(appForegrounded());
    await flushPromises();

    expect(store.getState().preferences.healthSync).toBe(true);
  });
});

describe("health saving", () => {
  it.each([
    [30, 1],
    [60, 1],
    [61, 2],
    [304, 6],
  ])("rounds %i seconds up to %i min", async (durationSec, minutes) => {
    const { store, services } = await createStoreWithHealthOn();

    store.dispatch(sessionSaved(createSession({ durationSec })));
    await flushPromises();

    expect(services.health.writes).toEqual([{ start: TEST_START_TIME, minutes }]);
  });

  it("marks the session as saved to the health store", async () => {
    const app = await createStoreWithHealthOn();

    await completeSession(app);

    expect(app.store.getState().history[0]?.session.savedToHealth).toBe(true);
  });

  it("stores 1 session, 1 feeling and 1 entry when completion and Softer each come twice", async () => {
    const app = await createStoreWithHealthOn();
    const { store, services } = app;
    await completeSession(app);

    store.dispatch(sessionSaved(store.getState().history[0]!.session));
    store.dispatch(answerFeeling("softer"));
    store.dispatch(answerFeeling("softer"));
    await flushPromises();

    expect(store.getState().history).toMatchObject([{ feeling: { value: "softer" } }]);
    expect(services.health.writes).toMatchObject([{ minutes: 1 }]);
  });

  it("writes once if a session is saved again while its write is pending", async () => {
    const { store, services } = await createStoreWithHealthOn();
    const session = createSession();

    store.dispatch(sessionSaved(session));
    store.dispatch(sessionSaved(session));
    await flushPromises();

    expect(services.health.writes).toHaveLength(1);
  });

  it("writes nothing while it is off", async () => {
    const app = await createTestStore();

    await completeSession(app);

    expect(app.services.health.writes).toEqual([]);
  });

  it("writes nothing for a session that was ended early", async () => {
    const { store, services } = await createStoreWithHealthOn();

    store.dispatch(sessionSaved(createSession({ completed: false })));
    await flushPromises();

    expect(services.health.writes).toEqual([]);
  });

  it.each(["sync", "backup"] as const)("writes nothing for a session from %s", async (origin) => {
    const { store, services } = await createStoreWithHealthOn();
    const records = createRecordSet({ sessions: [createSession()] });

    store.dispatch(recordsMerged({ records, origin }));
    await flushPromises();

    expect(services.health.writes).toEqual([]);
  });
});

describe("a failed health write", () => {
  it("keeps the session", async () => {
    const app = await createStoreWithHealthOn();
    app.services.health.setMode("failing");

    await completeSession(app);

    expect(app.store.getState().history).toMatchObject([
      { session: { completed: true, savedToHealth: false } },
    ]);
  });

  it("is reported only once the user has left the session", async () => {
    const app = await createStoreWithHealthOn();
    app.services.health.setMode("failing");
    await completeSession(app);
    expect(app.store.getState().toast).toBeNull();

    app.store.dispatch(answerFeeling("same"));
    await flushPromises();

    expect(app.store.getState().toast?.message).toBe(
      "Your session is saved here, but Health didn't take it.",
    );
  });

  it("turns saving off if the permission was revoked", async () => {
    const { store, services } = await createStoreWithHealthOn();
    services.health.setMode("denied");

    store.dispatch(sessionSaved(createSession()));
    await flushPromises();

    expect(store.getState().preferences.healthSync).toBe(false);
    expect(store.getState().toast?.message).toBe(DENIAL_MESSAGE);
  });
});
