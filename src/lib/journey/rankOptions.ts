import { countAnswers, type FeelingCounts, getSofterShare } from "./feelingCounts";

export const MIN_RANKED_ANSWERS = 3;

// With 5 answers for each option, a simulation named a false winner 63% of the time.
const MIN_CONCLUSIVE_ANSWERS = 20;
const MIN_CONCLUSIVE_LEAD_PERCENT = 30;

/** A pattern id or an hour, with its answers. */
export interface RankedOption<Key> {
  key: Key;
  counts: FeelingCounts;
}

/**
 * Sorts the options that have enough answers by their share of "softer", highest first. Ties go to
 * more answers and then to the lower key, so the order of the history has no effect.
 */
export function rankOptions<Key extends string | number>(
  countsByKey: Map<Key, FeelingCounts>,
): RankedOption<Key>[] {
  return Array.from(countsByKey, ([key, counts]) => ({ key, counts }))
    .filter(({ counts }) => countAnswers(counts) >= MIN_RANKED_ANSWERS)
    .sort(
      (left, right) =>
        getSofterShare(right.counts) - getSofterShare(left.counts) ||
        countAnswers(right.counts) - countAnswers(left.counts) ||
        (left.key < right.key ? -1 : 1),
    );
}

/** Returns the first option, unless it has no "softer" answer either. */
export function getBestOption<Key>([best]: RankedOption<Key>[]): RankedOption<Key> | null {
  return best && best.counts.softer > 0 ? best : null;
}

/** Returns whether the first option leads by enough, on enough answers, to say "works best". */
export function hasConclusiveLead<Key>(ranking: RankedOption<Key>[]): boolean {
  const [best, runnerUp] = ranking.filter(
    ({ counts }) => countAnswers(counts) >= MIN_CONCLUSIVE_ANSWERS,
  );
  if (!best || !runnerUp || best !== ranking[0]) return false;

  // Cross-multiplied, because 0.7 - 0.4 is below 0.3 in floating point.
  const bestAnswers = countAnswers(best.counts);
  const runnerUpAnswers = countAnswers(runnerUp.counts);
  const lead = best.counts.softer * runnerUpAnswers - runnerUp.counts.softer * bestAnswers;
  return 100 * lead >= MIN_CONCLUSIVE_LEAD_PERCENT * bestAnswers * runnerUpAnswers;
}
