import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/Card";
import { Text } from "@/src/components/Text";
import {
  countAnswers,
  type FeelingCounts,
  formatFeelingCounts,
  formatSofterCount,
} from "@/src/lib/journey/feelingCounts";
import { GAP, SMALL_GAP } from "@/src/ui/styles/layout";

import { ChartItem } from "./ChartItem";
import { FeelingBar } from "./FeelingBar";
import { usePatternNames } from "./usePatternNames";

interface PatternChartProps {
  byPatternId: Map<string, FeelingCounts>;
}

export function PatternChart({ byPatternId }: PatternChartProps): ReactNode {
  const getPatternName = usePatternNames();
  const rows = [...byPatternId].sort(
    ([, left], [, right]) => countAnswers(right) - countAnswers(left),
  );

  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="bodyBold">
        By pattern
      </Text>
      {rows.map(([patternId, counts]) => (
        <ChartItem
          key={patternId}
          label={`${getPatternName(patternId)}: ${formatFeelingCounts(counts)}`}
        >
          <View style={styles.labels}>
            <Text variant="small">{getPatternName(patternId)}</Text>
            <Text variant="small" color="onSurfaceVariant">
              {formatSofterCount(counts)} softer
            </Text>
          </View>
          <FeelingBar counts={counts} style={styles.bar} />
        </ChartItem>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SMALL_GAP },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  bar: { flexDirection: "row", height: 12, marginTop: 4 },
});
