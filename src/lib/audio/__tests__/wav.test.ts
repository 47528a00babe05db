import { decodeWav, encodeWav } from "../wav";

const FILE = Buffer.concat(encodeWav(22_050, [Int16Array.of(1, -2), Int16Array.of(32_767)]));

describe("encodeWav", () => {
  it("writes a canonical header and little-endian samples", () => {
    expect(FILE.toString("hex")).toBe(
      "524946462a00000057415645" +
        "666d742010000000010001002256000044ac000002001000" +
        "64617461060000000100feffff7f",
    );
  });
});

describe("decodeWav", () => {
  it("reads the sample rate and the samples", () => {
    expect(decodeWav(FILE)).toEqual({ sampleRate: 22_050, samples: Int16Array.of(1, -2, 32_767) });
  });

  it("reads a file at an odd offset of its buffer", () => {
    const unalignedFile = Uint8Array.of(0, ...FILE).subarray(1);

    expect(decodeWav(unalignedFile).samples).toEqual(Int16Array.of(1, -2, 32_767));
  });

  it.each([
    ["an empty file", new Uint8Array(0)],
    ["a truncated file", FILE.subarray(0, -2)],
    ["an HTML page", Buffer.from("<!doctype html><html><body>Not found</body></html>")],
  ])("rejects %s", (_description, bytes) => {
    expect(() => decodeWav(bytes)).toThrow("is not a complete mono 16-bit PCM WAV file");
  });
});
