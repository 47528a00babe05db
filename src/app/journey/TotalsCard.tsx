import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CatFace } from "@/src/components/artwork/CatFace";
import { Card } from "@/src/components/Card";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { formatCount } from "@/src/lib/formatters";
import { countAnswers, formatSofterCount } from "@/src/lib/journey/feelingCounts";
import type { FeelingSummary } from "@/src/lib/journey/summarizeFeelings";
import { FEELING_VALUES } from "@/src/lib/records/feeling";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { GAP, SMALL_GAP } from "@/src/ui/styles/layout";

import { ChartItem } from "./ChartItem";
import { FeelingFill } from "./FeelingFill";
import { useMeasuredWidth } from "./useMeasuredWidth";

/** Below this width at font scale 1, each face stands above its count. */
const MIN_INLINE_WIDTH = 310;

/** The overall counts. Their swatches are the legend of the other charts. */
export function TotalsCard({ summary }: { summary: FeelingSummary }): ReactNode {
  const { breed } = useAppSelector(selectAppearance);
  const [width, onLayout] = useMeasuredWidth();
  const isInline = width / useWindowDimensions().fontScale >= MIN_INLINE_WIDTH;
  const { total, sessionCount } = summary;
  const unansweredCount = sessionCount - countAnswers(total);

  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading">
        {formatSofterCount(total)} felt softer
      </Text>
      <View style={styles.feelings} onLayout={onLayout}>
        {FEELING_VALUES.map((feeling) => (
          <ChartItem
            key={feeling}
            label={`${total[feeling]} ${feeling}`}
            style={[styles.feeling, isInline && styles.inline]}
          >
            <CatFace breed={breed} feeling={feeling} size={44} />
            <View style={!isInline && styles.centered}>
              <Text variant="heading">{total[feeling]}</Text>
              <View style={styles.legend}>
                <FeelingFill feeling={feeling} style={styles.swatch} />
                <Text variant="caption" color="onSurfaceVariant">
                  {feeling}
                </Text>
              </View>
            </View>
          </ChartItem>
        ))}
      </View>
      {unansweredCount > 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          And {formatCount(unansweredCount, "session")} without a feeling.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  feelings: { flexDirection: "row", flexWrap: "wrap", rowGap: SMALL_GAP },
  feeling: { flexGrow: 1, alignItems: "center" },
  inline: { flexDirection: "row", gap: 6 },
  centered: { alignItems: "center" },
  legend: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
