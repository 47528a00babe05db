import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/hooks/useColors";
import { RADIUS } from "@/src/ui/styles/layout";

import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = "neutral" }: BadgeProps): ReactNode {
  const colors = useColors();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="captionBold" color={content}>
        {label}
      </Text>
    </View>
  );
}

export function PlusBadge(): ReactNode {
  return <Badge label="Plus" tone="tertiary" />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.pill },
});
