import chartLineIcon from "@iconify-icons/mdi/chart-line";
import type { ReactNode } from "react";

import { LONG_EXHALE } from "@/src/constants/patterns";

import { BestOptions } from "./BestOptions";
import { PlusPreview } from "./PlusPreview";
import { TrendChart } from "./TrendChart";

/** Of 20 answers in each week. */
const EXAMPLE_SOFTER_COUNTS = [7, 9, 8, 11, 10, 13, 12, 14];
const EXAMPLE_PATTERNS = new Map([[LONG_EXHALE.id, { softer: 52, same: 26, tight: 6 }]]);
const EXAMPLE_HOURS = new Map([[10, { softer: 24, same: 9, tight: 2 }]]);

export function AllWeeksPreview({ currentWeek }: { currentWeek: number }): ReactNode {
  const points = EXAMPLE_SOFTER_COUNTS.map((softer, index) => ({
    weekNumber: currentWeek - EXAMPLE_SOFTER_COUNTS.length + index,
    counts: { softer, same: 20 - softer, tight: 0 },
  }));

  return (
    <PlusPreview
      title="All weeks"
      description="Your trend, calmest hours and best pattern, with Plus"
      icon={chartLineIcon}
      actionLabel="Get all weeks"
    >
      <TrendChart points={points} />
      <BestOptions byPatternId={EXAMPLE_PATTERNS} byHour={EXAMPLE_HOURS} />
    </PlusPreview>
  );
}
