import chevronRightIcon from "@iconify-icons/mdi/chevron-right";
import type { ReactNode } from "react";
import { type PressableProps, StyleSheet, View } from "react-native";

import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { GAP, SMALL_GAP } from "@/src/ui/styles/layout";

import { PlusBadge } from "./Badge";
import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps extends Pick<
  PressableProps,
  "role" | "aria-checked" | "aria-expanded" | "disabled"
> {
  title: string;
  description?: string;
  /** Omitted at large text sizes. */
  icon?: IconSource;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  /** Stands beside the title. */
  badge?: ReactNode;
  /** Shows the Plus badge beside the title, and tells a screen reader the same. */
  hasPlusBadge?: boolean;
  /** A row with `onPress` shows a chevron unless this is set. It must hold no control then. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  badge,
  hasPlusBadge = false,
  onPress,
  trailing = onPress && <Icon icon={chevronRightIcon} size={22} color="onSurfaceVariant" />,
  ...controlProps
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading ?? (icon && !hasLargeText && <Icon icon={icon} color="secondary" />)}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyBold" style={styles.title}>
            {title}
          </Text>
          {badge}
          {hasPlusBadge && <PlusBadge />}
        </View>
        {description !== undefined && (
          <Text variant="small" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={description ? `${title}, ${description}` : title}
      accessibilityHint={hasPlusBadge ? "Part of Purrtide Plus" : undefined}
      onPress={onPress}
      style={styles.row}
      {...controlProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexShrink: 1,
    gap: GAP,
    minHeight: 54,
    paddingVertical: 10,
    // Keeps the focus ring clear of the content.
    marginHorizontal: -SMALL_GAP,
    paddingHorizontal: SMALL_GAP,
    borderRadius: 12,
  },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SMALL_GAP },
  title: { flexShrink: 1 },
});
