import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createBackupFileService } from "../backupFileService";

/** The content of each file, by its URI. */
const mockFiles = new Map<string, string>();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  class MockEntry {
    static pickDirectoryAsync = jest.fn();
    static pickFileAsync = jest.fn();
    exists = true;
    uri: string;
    constructor(...parts: (string | MockEntry)[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    create() {}
    createFile(name: string) {
      return new MockEntry(this, name);
    }
    write(text: string) {
      mockFiles.set(this.uri, text);
    }
    delete() {
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { Directory: MockEntry, File: MockEntry, Paths: { cache: "cache" } };
});

function createService(platform: "ios" | "android") {
  jest.replaceProperty(Platform, "OS", platform);
  return createBackupFileService();
}

function setPickedFile(uri: string) {
  mockFiles.set(uri, "{}");
  (File.pickFileAsync as jest.Mock).mockResolvedValue({ canceled: false, result: new File(uri) });
}

beforeEach(() => {
  mockFiles.clear();
  jest.resetAllMocks();
});

describe("the backup file service on iOS", () => {
  it("keeps the exported file only while the share sheet is open", async () => {
    let sharedText: string | undefined;
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedText = mockFiles.get(uri);
    });

    await createService("ios").saveFile("backup.json", "{}");

    expect(sharedText).toBe("{}");
    expect(mockFiles.size).toBe(0);
  });

  it("deletes the exported file if sharing fails", async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error("No view controller"));

    await expect(createService("ios").saveFile("backup.json", "{}")).rejects.toThrow();

    expect(mockFiles.size).toBe(0);
  });

  it("deletes an export that an earlier process left", () => {
    mockFiles.set("cache/backup-export/backup.json", "{}");

    createService("ios");

    expect(mockFiles.size).toBe(0);
  });

  it("deletes the picker's temporary copy on release", async () => {
    setPickedFile("tmp/backup.json");

    (await createService("ios").pickFile())?.release();

    expect(mockFiles.size).toBe(0);
  });
});

describe("the backup file service on Android", () => {
  it("writes only to the directory that the user picked", async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(new Directory("documents"));

    await createService("android").saveFile("backup.json", "{}");

    expect([...mockFiles]).toEqual([["documents/backup.json", "{}"]]);
  });

  it("reports a cancelled directory picker", async () => {
    const error = new Error("The file picker was cancelled by the user");
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);

    expect(await createService("android").saveFile("backup.json", "{}")).toBe("cancelled");
  });

  it("keeps the user's file on release", async () => {
    setPickedFile("documents/backup.json");

    (await createService("android").pickFile())?.release();

    expect([...mockFiles.keys()]).toEqual(["documents/backup.json"]);
  });
});
