import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { createStorageService } from "@/src/services/native/storageService";
import type { StorageEntry } from "@/src/services/storageService";

jest.mock("@react-native-async-storage/async-storage", () => ({ multiSet: jest.fn() }));

const multiSet = jest.mocked(AsyncStorage.multiSet);

const ENTRIES: StorageEntry[] = [
  ["page", "x".repeat(1025)],
  ["cat", "x".repeat(1024)],
  ["sync", "{}"],
];

function getBatchLengths() {
  return multiSet.mock.calls.map(([batch]) => batch.length);
}

beforeEach(() => multiSet.mockReset());

describe("writeEntries", () => {
  it("ends a batch after a long value on iOS, and uses one transaction on Android", async () => {
    await createStorageService().writeEntries(ENTRIES);

    expect(getBatchLengths()).toEqual(Platform.select({ ios: [1, 2], android: [3] }));
  });

  it("writes nothing after a failed batch", async () => {
    multiSet.mockRejectedValue(new Error("Disk full"));

    await expect(createStorageService().writeEntries(ENTRIES)).rejects.toThrow("Disk full");

    expect(multiSet).toHaveBeenCalledTimes(1);
  });
});
