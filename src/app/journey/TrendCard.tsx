import chevronLeftIcon from "@iconify-icons/mdi/chevron-left";
import chevronRightIcon from "@iconify-icons/mdi/chevron-right";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/Card";
import { IconButton } from "@/src/components/IconButton";
import { Text } from "@/src/components/Text";
import { useWeekFormat } from "@/src/hooks/useWeekFormat";
import { getSofterPercent } from "@/src/lib/journey/feelingCounts";
import { describeWeek, type WeekPoint } from "@/src/lib/journey/trend";
import { SMALL_GAP } from "@/src/ui/styles/layout";

import { TrendChart } from "./TrendChart";

const PAGE_LENGTH = 13;

interface TrendCardProps {
  points: WeekPoint[];
  currentWeek: number;
}

/** Shows one page of weeks, and describes the last week of that page. */
export function TrendCard({ points, currentWeek }: TrendCardProps): ReactNode {
  const formatWeek = useWeekFormat("formatShortDate");
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = Math.ceil(points.length / PAGE_LENGTH);
  // The oldest page overlaps the next one, so that it is full too.
  const start = Math.max(0, points.length - (pageIndex + 1) * PAGE_LENGTH);
  const page = points.slice(start, start + PAGE_LENGTH);
  const first = page[0];
  const last = page.at(-1);
  if (!first || !last) return null;

  const lastDate = formatWeek(last.weekNumber);
  const period =
    ["this week", "last week"][currentWeek - last.weekNumber] ?? `in the week of ${lastDate}`;

  return (
    <Card style={styles.card}>
      <View aria-live="polite">
        <Text role="heading" aria-level={2} variant="heading">
          {getSofterPercent(last.counts)}% felt softer {period}
        </Text>
        <Text variant="small" color="onSurfaceVariant">
          {describeWeek(last, page.at(-2))}
        </Text>
      </View>
      <TrendChart points={page} />
      <View style={[styles.pager, pageCount > 1 && styles.pagerWithButtons]}>
        {pageCount > 1 && (
          <IconButton
            label="Earlier weeks"
            icon={chevronLeftIcon}
            isDisabled={start === 0}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
        <Text variant="small" color="onSurfaceVariant" isCentered style={styles.range}>
          {first === last
            ? `Week of ${lastDate}. Each week adds a dot.`
            : `${formatWeek(first.weekNumber)} to ${lastDate}`}
        </Text>
        {pageCount > 1 && (
          <IconButton
            label="Later weeks"
            icon={chevronRightIcon}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SMALL_GAP },
  pager: { flexDirection: "row", alignItems: "center" },
  pagerWithButtons: { margin: -SMALL_GAP, marginBottom: -12 },
  range: { flex: 1 },
});
