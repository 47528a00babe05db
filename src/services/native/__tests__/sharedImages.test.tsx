import { shareImage } from "../sharedImages";

const mockCopies = new Map<string, string>();

jest.mock("expo-widgets", () => ({ widgetsDirectory: "file:///group/" }));
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (id: number) => ({
      downloadAsync: async () => ({
        hash: `hash${id}`,
        type: "webp",
        localUri: `file:///app/${id}`,
      }),
    }),
  },
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join("");
    return {
      uri,
      exists: mockCopies.has(uri),
      copySync: (destination: { uri: string }) => mockCopies.set(destination.uri, uri),
    };
  }),
}));

describe("shareImage", () => {
  it("returns the URL of a copy in the App Group", async () => {
    const url = await shareImage(1);

    expect([url, mockCopies.get(url)]).toEqual(["file:///group/hash1.webp", "file:///app/1"]);
  });

  it("keeps an existing copy", async () => {
    mockCopies.set("file:///group/hash2.webp", "earlier copy");

    expect(mockCopies.get(await shareImage(2))).toBe("earlier copy");
  });
});
