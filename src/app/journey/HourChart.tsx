import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/src/components/Card";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { useIsLargeWindow } from "@/src/hooks/useIsLargeWindow";
import {
  countAnswers,
  type FeelingCounts,
  formatFeelingCounts,
} from "@/src/lib/journey/feelingCounts";
import { getChartHours } from "@/src/lib/journey/getChartHours";
import { selectFormatters } from "@/src/store/selectors/common";
import { SMALL_GAP } from "@/src/ui/styles/layout";

import { ChartItem } from "./ChartItem";
import { FeelingBar } from "./FeelingBar";
import { useMeasuredWidth } from "./useMeasuredWidth";

const MAX_BAR_HEIGHTS = { small: 84, large: 150 };
/** Three segments at their smallest, with their gaps. */
const MIN_BAR_HEIGHT = 13;
/** With fewer answers, one answer would fill the chart. */
const MIN_SCALE_COUNT = 3;
/** Of a caption at font scale 1. */
const CHARACTER_WIDTH = 7.5;

function formatAxisHour(hour: number, uses24HourClock: boolean): string {
  return uses24HourClock ? String(hour) : `${hour % 12 || 12}${hour < 12 ? "am" : "pm"}`;
}

export function HourChart({ byHour }: { byHour: Map<number, FeelingCounts> }): ReactNode {
  const colors = useColors();
  const { formatMinuteOfDay } = useAppSelector(selectFormatters);
  const uses24HourClock = useAppSelector((state) => state.environment.uses24HourClock);
  const maxBarHeight = MAX_BAR_HEIGHTS[useIsLargeWindow() ? "large" : "small"];
  const characterWidth = CHARACTER_WIDTH * useWindowDimensions().fontScale;
  const [width, onLayout] = useMeasuredWidth();

  const hours = getChartHours([...byHour.keys()]);
  const maxCount = Math.max(MIN_SCALE_COUNT, ...Array.from(byHour.values(), countAnswers));
  const columnWidth = width / hours.length;
  const labelWidth = characterWidth * (uses24HourClock ? 2.8 : 4.5);
  const labelStep = Math.ceil(labelWidth / columnWidth);
  // Skipping the outer columns keeps a wide label inside the card.
  const firstLabelIndex = Math.floor((labelStep - 1) / 2);
  const lastLabelIndex = hours.length - 1 - firstLabelIndex;
  const countWidth = String(maxCount).length * characterWidth;
  const busiestHour = [...byHour].find(([, counts]) => countAnswers(counts) === maxCount)?.[0];

  function renderBar(hour: number): ReactNode {
    const counts = byHour.get(hour);
    if (!counts)
      return <View style={[styles.emptyBar, { backgroundColor: colors.outlineVariant }]} />;

    const answerCount = countAnswers(counts);
    const height = Math.max(MIN_BAR_HEIGHT, (maxBarHeight * answerCount) / maxCount);
    return (
      <ChartItem
        label={`From ${formatMinuteOfDay(hour * 60)}: ${formatFeelingCounts(counts)}`}
        style={styles.item}
      >
        {(countWidth < columnWidth || hour === busiestHour) && (
          <Text variant="captionBold" isCentered style={{ width: countWidth + characterWidth }}>
            {answerCount}
          </Text>
        )}
        <FeelingBar counts={counts} style={[styles.bar, { height }]} />
      </ChartItem>
    );
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="bodyBold">
        By hour
      </Text>
      <View style={styles.columns} onLayout={onLayout}>
        {hours.map((hour, index) => (
          <View key={hour} style={styles.column}>
            {renderBar(hour)}
            <Text
              aria-hidden
              variant="caption"
              color="onSurfaceVariant"
              isCentered
              style={[styles.axisLabel, { width: labelWidth }]}
            >
              {index % labelStep === firstLabelIndex && index <= lastLabelIndex
                ? formatAxisHour(hour, uses24HourClock)
                : "\u00A0"}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SMALL_GAP },
  columns: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center" },
  item: { alignSelf: "stretch", alignItems: "center", gap: 2 },
  bar: { flexDirection: "column-reverse", width: "80%" },
  emptyBar: { width: "80%", height: 3, borderRadius: 2 },
  axisLabel: { marginTop: 4 },
});
