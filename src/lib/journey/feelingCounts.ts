import type { FeelingValue } from "@/src/lib/records/feeling";

export type FeelingCounts = Record<FeelingValue, number>;

export function createFeelingCounts(): FeelingCounts {
  return { tight: 0, same: 0, softer: 0 };
}

export function countAnswers({ tight, same, softer }: FeelingCounts): number {
  return tight + same + softer;
}

/** Returns the share of "softer" from 0 to 1, and 0 without answers. */
export function getSofterShare(counts: FeelingCounts): number {
  return counts.softer / Math.max(1, countAnswers(counts));
}

export function getSofterPercent(counts: FeelingCounts): number {
  return Math.round(100 * getSofterShare(counts));
}

/** "9 of 11". */
export function formatSofterCount(counts: FeelingCounts): string {
  return `${counts.softer} of ${countAnswers(counts)}`;
}

/** "9 softer, 2 same, 0 tight". */
export function formatFeelingCounts({ tight, same, softer }: FeelingCounts): string {
  return `${softer} softer, ${same} same, ${tight} tight`;
}
