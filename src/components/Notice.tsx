import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useColors } from "@/src/hooks/useColors";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { CARD_PADDING, GAP, RADIUS } from "@/src/ui/styles/layout";

import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";
import { type Tone, TONES } from "./tones";
import { Touchable } from "./Touchable";

interface NoticeProps {
  icon: IconSource;
  title?: string;
  message: string;
  tone?: Tone;
  /** Screen readers announce the notice. It defaults to `true` for the `error` tone. */
  isAlert?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  icon,
  title,
  message,
  tone = "secondary",
  isAlert = tone === "error",
  action,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { background, content } = TONES[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join(". ") : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      {!hasLargeText && <Icon icon={icon} size={22} color={content} />}
      <View style={styles.content}>
        <View
          role={isAlert ? "alert" : undefined}
          style={[styles.texts, hasLargeText && styles.fullWidth]}
        >
          {title !== undefined && (
            <Text variant="bodyBold" color={content}>
              {title}
            </Text>
          )}
          <Text variant="small" color={content}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="smallBold" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: GAP,
    paddingVertical: GAP,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  fullWidth: { flexBasis: "100%" },
  // The target is taller than its label, and takes the extra height from the padding.
  action: { justifyContent: "center", marginVertical: -10 },
  actionLabel: { textDecorationLine: "underline" },
});
