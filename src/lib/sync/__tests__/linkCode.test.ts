import { getLinkCodeError, normalizeLinkCode } from "@/src/lib/sync/linkCode";

it.each(["K7QM4TXA", "k7qm-4txa", " K7QM 4TXA\n", "K7QM–4TXA"])("normalizes %j", (input) => {
  expect(normalizeLinkCode(input)).toBe("K7QM4TXA");
});

it.each([
  ["k7qm-4txa", null],
  ["", "A code has 8 letters and digits."],
  ["K7QM-4TXAB", "A code has 8 letters and digits."],
  ["K7QM-4TX0", "Check the code. It has only letters and digits, and never 0, 1, I, L or O."],
])("validates %j", (input, expected) => {
  expect(getLinkCodeError(input)).toBe(expected);
});
