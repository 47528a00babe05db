import type { ReactNode } from "react";

import { createSampleRecords, SAMPLE_SIZES, type SampleSize } from "@/dev/sampleHistory";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { formatCount } from "@/src/lib/formatters";
import { recordsMerged } from "@/src/store/actions";

import { ControlGroup, type ControlsProps } from "./ControlGroup";

export function HistoryControls({ services: { clock } }: ControlsProps): ReactNode {
  const dispatch = useAppDispatch();
  const sessionCount = useAppSelector((state) => state.history.length);

  function loadSample(size: SampleSize): void {
    const records = createSampleRecords(size, clock.getTime());
    dispatch(recordsMerged({ records, origin: "backup" }));
  }

  return (
    <ControlGroup
      title="Sample history"
      description={`${formatCount(sessionCount, "session")} stored. A sample is added to them.`}
      actions={{
        "One week": () => loadSample(SAMPLE_SIZES.oneWeek),
        "One year": () => loadSample(SAMPLE_SIZES.oneYear),
        "20,000 sessions": () => loadSample(SAMPLE_SIZES.large),
      }}
    />
  );
}
