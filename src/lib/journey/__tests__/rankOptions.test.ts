import { getBestOption, hasConclusiveLead, rankOptions } from "../rankOptions";

/** Each option is `[softerCount, answerCount]`. */
function createRanking(options: Record<string, number[]>) {
  const entries = Object.entries(options).map(
    ([key, [softer, answerCount]]) =>
      [key, { softer, same: answerCount - softer, tight: 0 }] as const,
  );
  return rankOptions(new Map(entries));
}

describe("getBestOption", () => {
  it.each([
    ["picks the highest share, not the highest count", { a: [10, 20], b: [3, 4] }, "b"],
    ["ignores an option with fewer than 3 answers", { a: [2, 2], b: [1, 3] }, "b"],
    ["resolves equal shares by the number of answers", { a: [2, 4], b: [5, 10] }, "b"],
    ["resolves equal counts by key", { b: [2, 4], a: [2, 4] }, "a"],
    ["picks nothing without a softer answer", { a: [0, 5] }, undefined],
  ])("%s", (_name, options, expectedKey) => {
    expect(getBestOption(createRanking(options))?.key).toBe(expectedKey);
  });
});

describe("hasConclusiveLead", () => {
  it.each([
    ["20 answers each and a lead of exactly 30 points", { a: [14, 20], b: [8, 20] }, true],
    ["a lead of 25 points", { a: [14, 20], b: [9, 20] }, false],
    ["19 answers for the leader", { a: [19, 19], b: [2, 20] }, false],
    ["19 answers for the runner-up", { a: [20, 20], b: [2, 19] }, false],
    ["a leader with few answers", { a: [3, 3], b: [18, 20], c: [2, 20] }, false],
  ])("for %s", (_name, options, expected) => {
    expect(hasConclusiveLead(createRanking(options))).toBe(expected);
  });
});
