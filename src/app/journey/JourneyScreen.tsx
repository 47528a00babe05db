import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/components/Badge";
import { Columns } from "@/src/components/Columns";
import { LetterCard } from "@/src/components/LetterCard";
import { Screen } from "@/src/components/Screen";
import { useAppSelector } from "@/src/hooks/store";
import { getWeekNumber } from "@/src/lib/journey/calendar";
import { countAnswers } from "@/src/lib/journey/feelingCounts";
import { type JourneyRange, summarizeRange } from "@/src/lib/journey/summarizeFeelings";
import { getWeekPoints } from "@/src/lib/journey/trend";
import { selectLetters } from "@/src/store/letters/selectors";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { COLUMN_MAX_WIDTH, GAP } from "@/src/ui/styles/layout";

import { AllWeeksPreview } from "./AllWeeksPreview";
import { BestOptions } from "./BestOptions";
import { HourChart } from "./HourChart";
import { JourneyMessage } from "./JourneyMessage";
import { PatternChart } from "./PatternChart";
import { RangePicker } from "./RangePicker";
import { TotalsCard } from "./TotalsCard";
import { TrendCard } from "./TrendCard";
import { useHistoryWhileFocused } from "./useHistoryWhileFocused";

export default function JourneyScreen(): ReactNode {
  const { history, today } = useHistoryWhileFocused();
  const isPlus = useAppSelector(selectIsPlus);
  const letterCount = useAppSelector((state) => selectLetters(state).length);
  const [selectedRange, setSelectedRange] = useState<JourneyRange>("allWeeks");
  const range = isPlus ? selectedRange : "lastSevenDays";
  const summary = useMemo(() => summarizeRange(history, range, today), [history, range, today]);

  const hasHistory = history.length > 0;
  const currentWeek = getWeekNumber(today);
  const rangeControl = isPlus ? (
    <RangePicker range={range} onChange={setSelectedRange} />
  ) : (
    <Badge label="Last 7 days" />
  );
  const links = (
    <>
      {(hasHistory || letterCount > 0) && (
        <LetterCard route={isPlus && letterCount > 1 ? "Letters" : "Letter"} />
      )}
      {hasHistory && !isPlus && <AllWeeksPreview currentWeek={currentWeek} />}
    </>
  );

  if (countAnswers(summary.total) === 0) {
    return (
      <Screen title="Journey" titleAccessory={hasHistory && rangeControl} hasColumns>
        <JourneyMessage hasHistory={hasHistory} sessionCount={summary.sessionCount} />
        <View style={styles.links}>{links}</View>
      </Screen>
    );
  }

  return (
    <Screen title="Journey" titleAccessory={rangeControl} hasColumns>
      <Columns
        first={
          range === "allWeeks" ? (
            <>
              <TrendCard points={getWeekPoints(summary.byWeekNumber)} currentWeek={currentWeek} />
              <BestOptions byPatternId={summary.byPatternId} byHour={summary.byHour} />
              <TotalsCard summary={summary} />
            </>
          ) : (
            <>
              <TotalsCard summary={summary} />
              <PatternChart byPatternId={summary.byPatternId} />
            </>
          )
        }
        second={
          <>
            {range === "allWeeks" && <PatternChart byPatternId={summary.byPatternId} />}
            <HourChart byHour={summary.byHour} />
            {links}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { alignSelf: "center", width: "100%", maxWidth: COLUMN_MAX_WIDTH, gap: GAP },
});
