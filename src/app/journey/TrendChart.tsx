import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon } from "react-native-svg";

import { Text } from "@/src/components/Text";
import { useColors } from "@/src/hooks/useColors";
import { useWeekFormat } from "@/src/hooks/useWeekFormat";
import {
  formatSofterCount,
  getSofterPercent,
  getSofterShare,
} from "@/src/lib/journey/feelingCounts";
import type { WeekPoint } from "@/src/lib/journey/trend";

import { ChartItem } from "./ChartItem";
import { useMeasuredWidth } from "./useMeasuredWidth";

const PLOT_HEIGHT = 112;
/** Keeps the dots at 0% and 100% inside the drawing. */
const INSET = 8;
const AXIS_PERCENTS = [100, 50, 0];

function getY(share: number): number {
  return INSET + PLOT_HEIGHT * (1 - share);
}

/** The share of "softer" in each week. A dashed line crosses weeks without answers. */
export function TrendChart({ points }: { points: WeekPoint[] }): ReactNode {
  const colors = useColors();
  const formatWeek = useWeekFormat();
  const [width, onLayout] = useMeasuredWidth();
  const dots = points.map(({ weekNumber, counts }, index) => ({
    weekNumber,
    x: INSET + (width - 2 * INSET) * (points.length > 1 ? index / (points.length - 1) : 0.5),
    y: getY(getSofterShare(counts)),
  }));
  const outline = [
    `${dots[0]?.x},${getY(0)}`,
    ...dots.map(({ x, y }) => `${x},${y}`),
    `${dots.at(-1)?.x},${getY(0)}`,
  ];

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {AXIS_PERCENTS.map((percent) => (
          <Text key={percent} variant="caption" color="onSurfaceVariant">
            {percent}%
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={onLayout}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={PLOT_HEIGHT + 2 * INSET}>
            {AXIS_PERCENTS.map((percent) => {
              const y = getY(percent / 100);
              return <Line key={percent} x2={width} y1={y} y2={y} stroke={colors.outlineVariant} />;
            })}
            <Polygon points={outline.join(" ")} fill={colors.softer} fillOpacity={0.16} />
            {dots.map(({ weekNumber, x, y }, index) => {
              const next = dots[index + 1];
              return (
                next && (
                  <Line
                    key={weekNumber}
                    x1={x}
                    y1={y}
                    x2={next.x}
                    y2={next.y}
                    stroke={colors.softer}
                    strokeWidth={2.5}
                    strokeDasharray={next.weekNumber - weekNumber > 1 ? "3 4" : undefined}
                  />
                )
              );
            })}
            {dots.map(({ weekNumber, x, y }, index) => (
              <Circle
                key={weekNumber}
                cx={x}
                cy={y}
                r={index === dots.length - 1 ? 6 : 3.5}
                fill={colors.softer}
              />
            ))}
          </Svg>
        </View>
        {points.map(({ weekNumber, counts }) => (
          <ChartItem
            key={weekNumber}
            label={`Week of ${formatWeek(weekNumber)}: ${getSofterPercent(counts)}% softer, ${formatSofterCount(counts)}`}
            style={styles.week}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 6, minHeight: PLOT_HEIGHT + 2 * INSET },
  axis: { alignItems: "flex-end", justifyContent: "space-between" },
  plot: { flex: 1, flexDirection: "row" },
  week: { flex: 1 },
});
