import { getNameError, getNameLength, normalizeName } from "../name";

describe("normalizeName", () => {
  it("trims and collapses whitespace", () => {
    expect(normalizeName("  Sir \t Miso\n")).toBe("Sir Miso");
  });

  it("removes a null character", () => {
    expect(normalizeName("Miso\u0000")).toBe("Miso");
  });

  it("keeps the joiners of an emoji sequence", () => {
    expect(normalizeName("🐈‍⬛")).toBe("🐈‍⬛");
  });
});

describe("getNameLength", () => {
  it("counts a surrogate pair as one character", () => {
    expect(getNameLength("🐈🐈")).toBe(2);
  });

  it("counts a letter with a combining accent as one character", () => {
    expect(getNameLength("Zoe\u0308")).toBe(3);
  });
});

describe("getNameError", () => {
  it("accepts 20 characters", () => {
    expect(getNameError("猫".repeat(20))).toBeNull();
  });

  it("rejects 21 characters", () => {
    expect(getNameError("a".repeat(21))).toBe("Keep it to 20 characters or fewer.");
  });

  it("rejects a direction mark alone", () => {
    expect(getNameError("\u200F")).toBe("Please enter a name.");
  });

  it("rejects whitespace only", () => {
    expect(getNameError(" \u200B ")).toBe("Please enter a name.");
  });
});
