import Constants from "expo-constants";
import { Directory, File, Paths } from "expo-file-system";

import { createTrackFileStore } from "@/src/services/native/trackFileStore";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.0.0" } }));

const CHUNKS = [Uint8Array.of(1, 2), Uint8Array.of(3)];

function deleteTrackDirectory() {
  const directory = new Directory(Paths.cache, "tracks");
  if (directory.exists) directory.delete();
}

/** The track cache lists the store before each write. */
function createListedStore() {
  const store = createTrackFileStore();
  store.listTracks();
  return store;
}

afterEach(() => {
  jest.restoreAllMocks();
  deleteTrackDirectory();
});

describe("createTrackFileStore", () => {
  it("writes the chunks in order", async () => {
    const uri = createListedStore().writeTrack("a.wav", CHUNKS);

    expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
  });

  it("lists a track after a restart", () => {
    const uri = createListedStore().writeTrack("a.wav", CHUNKS);

    expect(createTrackFileStore().listTracks()).toEqual([{ name: "a.wav", uri, byteCount: 3 }]);
  });

  it("deletes a track", () => {
    const store = createListedStore();
    store.writeTrack("a.wav", CHUNKS);

    store.listTracks().forEach(store.deleteTrack);

    expect(store.listTracks()).toEqual([]);
  });

  it("leaves no file after a failed write", () => {
    const store = createListedStore();
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("The disk is full");
    });

    expect(() => store.writeTrack("a.wav", CHUNKS)).toThrow("The disk is full");
    expect(new Directory(Paths.cache, "tracks", "1.0.0").list()).toEqual([]);
  });

  it("does not list the file of a write that was killed", () => {
    const store = createListedStore();

    new File(Paths.cache, "tracks", "1.0.0", "partial").write("RIFF");

    expect(store.listTracks()).toEqual([]);
  });

  it("deletes the tracks of another app version", () => {
    const uri = createListedStore().writeTrack("a.wav", CHUNKS);
    jest.replaceProperty(Constants, "expoConfig", { name: "", slug: "", version: "1.1.0" });

    createListedStore();

    expect(new File(uri).exists).toBe(false);
  });

  it("works after the system has emptied the cache", () => {
    const store = createListedStore();
    store.writeTrack("a.wav", CHUNKS);

    deleteTrackDirectory();

    expect(store.listTracks()).toEqual([]);
  });
});
