import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/components/Badge";
import { Card } from "@/src/components/Card";
import { CatAvatar } from "@/src/components/CatAvatar";
import { Icon } from "@/src/components/Icon";
import { Screen } from "@/src/components/Screen";
import { Text } from "@/src/components/Text";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { CARD_PADDING, GAP, SMALL_GAP } from "@/src/ui/styles/layout";

import { PRIVACY_SECTIONS, PRIVACY_SUMMARY, type PrivacySection } from "./privacyStatement";

function SectionCard({ icon, title, badge, paragraphs }: PrivacySection): ReactNode {
  return (
    <Card style={styles.section}>
      <View style={styles.header}>
        <Icon icon={icon} color="secondary" />
        <View style={styles.titleLine}>
          <Text role="heading" aria-level={2} variant="bodyBold" style={styles.title}>
            {title}
          </Text>
          {badge !== undefined && <Badge label={badge} />}
        </View>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="onSurfaceVariant">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export default function PrivacyScreen(): ReactNode {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      {/* Nothing else in the scrolling area takes focus, and a keyboard needs it to scroll. */}
      <Card background="secondaryContainer" tabIndex={0} style={styles.summary}>
        {!hasLargeText && <CatAvatar />}
        <Text variant="bodyBold" color="onSecondaryContainer" style={styles.summaryText}>
          {PRIVACY_SUMMARY}
        </Text>
      </Card>
      {PRIVACY_SECTIONS.map((section) => (
        <SectionCard key={section.title} {...section} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: CARD_PADDING },
  summaryText: { flex: 1 },
  section: { gap: SMALL_GAP },
  header: { flexDirection: "row", alignItems: "center", gap: GAP },
  titleLine: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SMALL_GAP,
  },
  title: { flexShrink: 1 },
});
