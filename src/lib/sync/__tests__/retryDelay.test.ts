import { getRetryDelayMs } from "@/src/lib/sync/retryDelay";

it.each([
  [0, 0, 2000],
  [0, 0.5, 1500],
  [3, 0, 16_000],
  [5000, 0, 300_000],
  [5000, 0.5, 225_000],
])("delays retry %d with random value %d by %d ms", (retryIndex, randomValue, expected) => {
  expect(getRetryDelayMs(retryIndex, () => randomValue)).toBe(expected);
});
