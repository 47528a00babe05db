import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/Card";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { selectIsPermissionMissing, selectToday } from "@/src/store/calls/selectors";
import { GAP, SMALL_GAP } from "@/src/ui/styles/layout";

import { CallActions } from "./CallActions";
import { CallTimeline } from "./CallTimeline";
import { useTodaySummary } from "./useTodaySummary";

/** Renders nothing while `PermissionBanner` shows. */
export function TodayCallsCard(): ReactNode {
  const isPermissionMissing = useAppSelector(selectIsPermissionMissing);
  const { entries, nextDayEntries, deliveredCall, nextCall } = useAppSelector(selectToday);
  const { title, detail } = useTodaySummary();
  if (isPermissionMissing) return null;

  const listedEntries = entries.length > 0 ? entries : nextDayEntries;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="bodyBold" style={styles.text}>
          {title}
        </Text>
        <Text variant="small" color="onSurfaceVariant" style={styles.text}>
          {detail}
        </Text>
      </View>
      {listedEntries.length > 0 && (
        <CallTimeline entries={listedEntries} nextId={deliveredCall ? undefined : nextCall?.id} />
      )}
      {deliveredCall && <CallActions callId={deliveredCall.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SMALL_GAP, paddingVertical: GAP },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  text: { flexShrink: 1 },
});
