import type { PhaseDurations } from "@/src/lib/records/pattern";

/** Returns text such as "In 4, hold 7, out 8". A phase of 0 seconds is left out. */
export function describeDurations({ inhale, hold, exhale, hold2 }: PhaseDurations): string {
  return [`In ${inhale}`, hold > 0 && `hold ${hold}`, `out ${exhale}`, hold2 > 0 && `rest ${hold2}`]
    .filter(Boolean)
    .join(", ");
}
