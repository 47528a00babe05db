import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/hooks/useColors";
import { CARD_PADDING, GAP, RADIUS } from "@/src/ui/styles/layout";

import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";
import { type Tone, TONES } from "./tones";
import { Touchable } from "./Touchable";

interface NoticeProps {
  icon: IconSource;
  title?: string;
  message: string;
  /** Screen readers announce a notice with the `error` tone. */
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  icon,
  title,
  message,
  tone = "secondary",
  action,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { background, content } = TONES[tone];
  const isError = tone === "error";

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={22} color={content} />
      <View style={styles.content}>
        <View
          role={isError ? "alert" : undefined}
          aria-live={isError ? "polite" : undefined}
          style={styles.texts}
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
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: GAP },
  action: { justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
