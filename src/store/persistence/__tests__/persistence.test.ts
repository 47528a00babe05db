import { HOUR_MS } from "@/src/constants/time";
import { dataErased, recordsMerged } from "@/src/store/actions";
import { createStore } from "@/src/store/createStore";
import { sessionSaved } from "@/src/store/slices/historySlice";
import { createTestServices, createTestStore } from "@/test/createTestStore";
import { createFakeStorage } from "@/test/fakes/fakeStorage";
import { createPattern, createRecordSet, createSession, TEST_START_TIME } from "@/test/fixtures";
import {
  createOnboardedState,
  createStorageEntries,
  LIFETIME_ENTITLEMENT,
} from "@/test/storedState";

import { readStoredState } from "../readStoredState";
import { flushStorage, loadStorage } from "../thunks";

function createUsedStorage() {
  const history = [{ session: createSession(), feeling: null }];
  return createFakeStorage(createStorageEntries(createOnboardedState({ history })));
}

async function restart(storage: ReturnType<typeof createFakeStorage>) {
  const { store } = await createTestStore({ services: { storage } });
  return store.getState();
}

afterEach(() => jest.useRealTimers());

describe("writing", () => {
  it("stores a session without an explicit flush", async () => {
    jest.useFakeTimers();
    const { store, services } = await createTestStore();

    store.dispatch(sessionSaved(createSession()));
    await jest.advanceTimersByTimeAsync(100);

    expect(services.storage.values.has("history:2027-01:0000")).toBe(true);
  });

  it("restores 20,000 sessions of one month from storage with a 2 MB limit", async () => {
    const { store, services } = await createTestStore();
    const sessions = Array.from({ length: 20_000 }, () => createSession());

    store.dispatch(recordsMerged({ records: createRecordSet({ sessions }), origin: "backup" }));
    await store.dispatch(flushStorage());

    expect((await restart(services.storage)).history).toHaveLength(20_000);
  });

  it("writes only the month of a new session", async () => {
    const december = createSession({ startedAt: TEST_START_TIME - 500 * HOUR_MS });
    const state = createOnboardedState({ history: [{ session: december, feeling: null }] });
    const { store, services } = await createTestStore({ state });
    const writeEntries = jest.spyOn(services.storage, "writeEntries");

    store.dispatch(sessionSaved(createSession()));
    await store.dispatch(flushStorage());

    const writtenKeys = writeEntries.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    expect(writtenKeys.filter((key) => key.startsWith("history"))).toEqual([
      "history:2027-01:0000",
    ]);
  });

  it("reports a failed write", async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.storage, "writeEntries").mockRejectedValue(new Error("Disk full"));

    store.dispatch(sessionSaved(createSession()));
    await store.dispatch(flushStorage());

    expect(store.getState().storage.hasWriteFailed).toBe(true);
  });

  it("includes the record of a failed write in the next successful one", async () => {
    const { store, services } = await createTestStore();
    const writeEntries = jest.spyOn(services.storage, "writeEntries");
    writeEntries.mockRejectedValue(new Error("Disk full"));
    store.dispatch(sessionSaved(createSession()));
    await store.dispatch(flushStorage());

    writeEntries.mockRestore();
    await store.dispatch(flushStorage());

    expect((await restart(services.storage)).history).toHaveLength(1);
  });

  it("refuses to write a record that could not be read again", async () => {
    const { store, services } = await createTestStore();

    store.dispatch(sessionSaved(createSession({ durationSec: Number.NaN })));
    await store.dispatch(flushStorage());

    expect((await restart(services.storage)).storage.isLoaded).toBe(true);
  });

  it("refuses to write a value that Android could not read", async () => {
    const { store, services } = await createTestStore();
    const patterns = Array.from({ length: 15_000 }, () => createPattern());

    store.dispatch(recordsMerged({ records: createRecordSet({ patterns }), origin: "sync" }));
    await store.dispatch(flushStorage());

    expect((await restart(services.storage)).storage.isLoaded).toBe(true);
  });

  it("removes the history from storage on erase", async () => {
    const { store, services } = await createTestStore({
      services: { storage: createUsedStorage() },
    });

    store.dispatch(dataErased());
    await store.dispatch(flushStorage());

    expect(await restart(services.storage)).toMatchObject({
      history: [],
      cat: null,
      install: null,
    });
  });

  it("removes the history on erase although storage is full", async () => {
    const storage = createUsedStorage();
    const { store } = await createTestStore({ services: { storage } });
    jest.spyOn(storage, "writeEntries").mockRejectedValue(new Error("Disk full"));

    store.dispatch(dataErased());
    await store.dispatch(flushStorage());

    expect(storage.values.has("history:2027-01:0000")).toBe(false);
  });

  it("removes on erase a page that a failed write left in storage", async () => {
    const { store, services } = await createTestStore();
    const { storage } = services;
    jest.spyOn(storage, "writeEntries").mockImplementationOnce(async ([[key, value]]) => {
      storage.values.set(key, value);
      throw new Error("Disk full");
    });
    store.dispatch(sessionSaved(createSession()));
    await store.dispatch(flushStorage());

    store.dispatch(dataErased());
    await store.dispatch(flushStorage());

    expect((await restart(storage)).history).toEqual([]);
  });

  it("keeps the entitlement on erase", async () => {
    const state = createOnboardedState({ entitlement: LIFETIME_ENTITLEMENT });
    const { store } = await createTestStore({ state });

    store.dispatch(dataErased());

    expect(store.getState().entitlement.kind).toBe("lifetime");
  });
});

describe("reading", () => {
  it.each([
    ["a value is not JSON", "cat", "{", "unreadable"],
    ["a record is invalid", "history:2027-01:0000", '[{"session":{}}]', "unreadable"],
    ["the data is from a newer version", "version", "2", "newerVersion"],
  ])("leaves the stored bytes unchanged when %s", async (_case, key, value, readFailure) => {
    const storage = createUsedStorage();
    storage.values.set(key, value);
    const storedValues = new Map(storage.values);
    const { store } = await createTestStore({ services: { storage } });

    await store.dispatch(flushStorage());

    expect(store.getState().storage).toMatchObject({ isLoaded: false, readFailure });
    expect(storage.values).toEqual(storedValues);
  });

  it("loads the history on a retry after a failed read", async () => {
    const storage = createUsedStorage();
    jest.spyOn(storage, "readEntries").mockRejectedValueOnce(new Error("I/O error"));
    const { store } = await createTestStore({ services: { storage } });

    await store.dispatch(loadStorage());

    expect(store.getState().history).toHaveLength(1);
  });

  it("waits for a read that takes 10 seconds", async () => {
    jest.useFakeTimers();
    const storage = createUsedStorage();
    const entries = [...storage.values];
    storage.readEntries = () => new Promise((resolve) => setTimeout(resolve, 10_000, entries));
    const store = createStore(createTestServices({ services: { storage } }));

    await jest.advanceTimersByTimeAsync(9_999);
    expect(store.getState().storage.isLoaded).toBe(false);
    expect([...storage.values]).toEqual(entries);

    await jest.advanceTimersByTimeAsync(1);
    expect(store.getState().history).toHaveLength(1);
  });

  it("applies the migrations above the stored version", async () => {
    const migrations = { 1: (state) => ({ ...state, patterns: state.customPatterns }) };
    const entries = Object.entries({ version: "0", customPatterns: "[]" });

    const { state } = await readStoredState(entries, migrations);

    expect(state.patterns).toEqual([]);
  });

  it("fails the read when a migration throws", async () => {
    const migrations = {
      1: () => {
        throw new Error("Migration failed");
      },
    };

    await expect(readStoredState([["version", "0"]], migrations)).rejects.toThrow(
      "Migration failed",
    );
  });
});
