import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { RADIUS } from "@/src/ui/styles/layout";

import type { TabItem } from "./tabItems";

export function BottomTabBar({ items }: { items: TabItem[] }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: Math.max(insets.bottom, 6),
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {items.map(({ name, icon, isSelected, onPress }) => {
        const color = isSelected ? "onPrimaryContainer" : "onSurfaceVariant";
        const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
        return (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor }]}>
              <Icon icon={icon} size={22} color={color} />
            </View>
            <Text variant="captionBold" color={color} maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingTop: 8, paddingHorizontal: 12, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, borderRadius: RADIUS.chip },
  indicator: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: RADIUS.chip },
});
