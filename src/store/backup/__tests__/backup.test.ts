import { createSampleHistory, SAMPLE_SIZES } from "@/dev/sampleHistory";
import { parseBackup } from "@/src/lib/backup/parseBackup";
import type { AppStore } from "@/src/store/createStore";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { createBackupText } from "@/test/backup";
import { createTestStore } from "@/test/createTestStore";
import {
  createCat,
  createFeeling,
  createPattern,
  createSession,
  TEST_START_TIME,
} from "@/test/fixtures";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

import { type CatChoice, eraseData, exportBackup, importBackup, pickBackup } from "../thunks";

async function importText(store: AppStore, text: string, catChoice: CatChoice = "backup") {
  const { backup, error } = parseBackup(text);
  if (error) throw new Error(`Expected a valid backup, got ${error.cause}`);
  await store.dispatch(importBackup(backup, catChoice));
}

describe("exportBackup", () => {
  it("names the file after the local date", async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(exportBackup());

    expect(services.backupFile.savedFiles[0]?.fileName).toBe("purrtide-backup-2027-01-11.json");
  });

  it("writes records only, without the entitlement, sync state, calls or settings", async () => {
    const state = createOnboardedState({ entitlement: LIFETIME_ENTITLEMENT });
    const { store, services } = await createTestStore({ state });

    await store.dispatch(exportBackup());

    const keys = Object.keys(JSON.parse(services.backupFile.savedFiles[0]!.text));
    expect(keys.join()).toBe("format,version,exportedAt,cat,patterns,letters,history");
  });

  it("says so if the file cannot be saved", async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.backupFile, "saveFile").mockRejectedValue(new Error("ENOSPC"));

    await store.dispatch(exportBackup());

    expect(store.getState().toast?.message).toMatch(/^The backup couldn't be saved/);
  });

  it("produces a file that restores 20,000 sessions across a restart", async () => {
    const history = createSampleHistory(SAMPLE_SIZES.large, TEST_START_TIME);
    const oldDevice = await createTestStore({ state: createOnboardedState({ history }) });
    await oldDevice.store.dispatch(exportBackup());
    const newDevice = await createTestStore();

    await importText(newDevice.store, oldDevice.services.backupFile.savedFiles[0]!.text);
    const { store } = await createTestStore({ services: { storage: newDevice.services.storage } });

    expect(store.getState().history).toHaveLength(20_000);
  });
});

describe("pickBackup", () => {
  it("resolves to null if the user cancels", async () => {
    const { store } = await createTestStore();

    expect(await store.dispatch(pickBackup())).toBeNull();
  });

  it("refuses a file over 50 MB without reading it", async () => {
    const { store, services } = await createTestStore();
    const readText = jest.fn();
    services.backupFile.setPickedFile("", { sizeBytes: 50_000_001, readText });

    const result = await store.dispatch(pickBackup());

    expect(result).toEqual({ error: { cause: "tooLarge" } });
    expect(readText).not.toHaveBeenCalled();
  });

  it("reports a file that cannot be read", async () => {
    const { store, services } = await createTestStore();
    services.backupFile.setPickedFile("", { readText: () => Promise.reject(new Error("EIO")) });

    expect(await store.dispatch(pickBackup())).toEqual({ error: { cause: "unreadable" } });
  });

  it("releases the picker's copy of a refused file", async () => {
    const { store, services } = await createTestStore();
    const release = jest.fn();
    services.backupFile.setPickedFile("", { sizeBytes: 50_000_001, release });

    await store.dispatch(pickBackup());

    expect(release).toHaveBeenCalledTimes(1);
  });
});

describe("importBackup", () => {
  it("adds the backup's sessions to the local ones", async () => {
    const history = [{ session: createSession(), feeling: null }];
    const { store } = await createTestStore({ state: createOnboardedState({ history }) });

    await importText(store, createBackupText());

    expect(store.getState().history).toHaveLength(2);
    expect(store.getState().toast?.message).toBe("Backup imported. 1 session added.");
  });

  it("changes nothing the second time", async () => {
    const { store, services } = await createTestStore();
    const history = createSampleHistory(SAMPLE_SIZES.oneYear, TEST_START_TIME);
    const text = createBackupText({ history, patterns: [createPattern()] });
    await importText(store, text);
    const storedValues = new Map(services.storage.values);

    await importText(store, text);

    expect(services.storage.values).toEqual(storedValues);
    expect(store.getState().toast?.message).toBe("Everything in this backup is already here.");
  });

  it("keeps a feeling that was recorded after the export", async () => {
    const session = createSession();
    const history = [{ session, feeling: createFeeling(session, "tight") }];
    const { store } = await createTestStore({ state: createOnboardedState({ history }) });

    await importText(store, createBackupText({ history: [{ session, feeling: null }] }));

    expect(store.getState().history[0]?.feeling?.value).toBe("tight");
  });

  it("restores the backup's cat over a different cat that was named later", async () => {
    const { store } = await createTestStore();

    await importText(
      store,
      createBackupText({ cat: createCat({ name: "Biscuit", updatedAt: 1 }) }),
    );

    expect(store.getState().cat).toMatchObject({ name: "Biscuit", updatedAt: TEST_START_TIME + 1 });
  });

  it("keeps the local cat if the user chooses it", async () => {
    const { store } = await createTestStore();
    const cat = createCat({ name: "Biscuit", updatedAt: TEST_START_TIME + 1000 });

    await importText(store, createBackupText({ cat }), "local");

    expect(store.getState().cat?.name).toBe("Miso");
  });

  it("keeps a rename of the same cat that came after the export", async () => {
    const cat = createCat({ name: "Biscuit", updatedAt: 1 });
    const state = createOnboardedState({ cat: { ...cat, name: "Toffee", updatedAt: 2 } });
    const { store } = await createTestStore({ state });

    await importText(store, createBackupText({ cat }));

    expect(store.getState().cat?.name).toBe("Toffee");
  });

  it("ignores an entitlement that was added to the file", async () => {
    const { store } = await createTestStore();
    const file = { ...JSON.parse(createBackupText()), entitlement: LIFETIME_ENTITLEMENT };

    await importText(store, JSON.stringify(file));

    expect(selectIsPlus(store.getState())).toBe(false);
  });

  it("reports no success if storage is full", async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.storage, "writeEntries").mockRejectedValue(new Error("SQLITE_FULL"));

    await importText(store, createBackupText());

    expect(store.getState()).toMatchObject({ toast: null, storage: { hasWriteFailed: true } });
  });
});

describe("eraseData", () => {
  it("leaves no cat or history in storage", async () => {
    const history = [{ session: createSession(), feeling: null }];
    const { store, services } = await createTestStore({ state: createOnboardedState({ history }) });

    await store.dispatch(eraseData());

    expect([...services.storage.values.values()].join()).not.toMatch(/Miso|startedAt/);
  });

  it("keeps Plus", async () => {
    const state = createOnboardedState({ entitlement: LIFETIME_ENTITLEMENT });
    const { store } = await createTestStore({ state });

    await store.dispatch(eraseData());

    expect(selectIsPlus(store.getState())).toBe(true);
  });
});
