import { MINUTE_MS, SECOND_MS } from "@/src/constants/time";
import type { Random } from "@/src/lib/random";

const FIRST_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Exponential backoff. Jitter removes up to half, so devices do not return together after an outage. */
export function getRetryDelayMs(retryIndex: number, random: Random): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
  return delayMs * (1 - random() / 2);
}
