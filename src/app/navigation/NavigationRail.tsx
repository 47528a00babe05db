import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppIcon } from "@/src/components/artwork/AppIcon";
import { Icon } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { GAP, RADIUS } from "@/src/ui/styles/layout";

import type { TabItem } from "./tabItems";

export function NavigationRail({ items }: { items: TabItem[] }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const railStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingTop: insets.top + 26,
    paddingLeft: insets.left + 14,
  };

  return (
    <View style={[styles.rail, railStyle]}>
      <View style={styles.brand}>
        <AppIcon size={36} />
        <Text variant="heading">Purrtide</Text>
      </View>
      <View role="tablist" style={styles.tabs}>
        {items.map(({ name, icon, isSelected, onPress }) => {
          const color = isSelected ? "onPrimaryContainer" : "onSurfaceVariant";
          return (
            <Touchable
              key={name}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={onPress}
              style={[styles.tab, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon icon={icon} size={22} color={color} />
              <Text variant="bodyBold" color={color}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { minWidth: 208, gap: 28, paddingRight: 14, borderRightWidth: 1 },
  brand: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 8 },
  tabs: { gap: 6 },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
  },
});
