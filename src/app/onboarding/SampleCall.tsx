import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/src/components/artwork/AppIcon";
import { Card } from "@/src/components/Card";
import { Text } from "@/src/components/Text";
import { ANSWER_LABEL, SNOOZE_LABEL } from "@/src/lib/calls/notifications";
import { GAP } from "@/src/ui/styles/layout";

const MESSAGE = "Prrr. Three breaths with me?";

/** A picture of a call's notification. Its actions are not controls. */
export function SampleCall({ catName }: { catName: string }): ReactNode {
  return (
    <Card
      accessible
      role="img"
      aria-label={`A sample call from ${catName}: ${MESSAGE}`}
      style={styles.card}
    >
      <AppIcon size={42} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="smallBold" numberOfLines={1} style={styles.title}>
            {catName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            now
          </Text>
        </View>
        <Text variant="small">{MESSAGE}</Text>
        <View style={styles.actions}>
          <Text variant="smallBold" color="primary">
            {ANSWER_LABEL}
          </Text>
          <Text variant="smallBold" color="primary">
            {SNOOZE_LABEL}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: GAP,
    padding: GAP,
    marginBottom: 8,
    boxShadow: "0 8px 24px rgba(51, 32, 20, 0.12)",
  },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: GAP },
  title: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    maxWidth: 210,
    marginTop: 8,
  },
});
