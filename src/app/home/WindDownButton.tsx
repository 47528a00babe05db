import chevronRightIcon from "@iconify-icons/mdi/chevron-right";
import moonIcon from "@iconify-icons/mdi/moon-waning-crescent";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { selectWindDownSettings } from "@/src/store/selectors/effectiveSettings";
import { DARK_COLORS } from "@/src/ui/styles/colors";
import { GAP, RADIUS } from "@/src/ui/styles/layout";

/** Dark in both themes, like the screen that it opens. */
export function WindDownButton(): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const { minutes } = useAppSelector(selectWindDownSettings);

  return (
    <Touchable
      label={`Wind down, ${minutes} minutes`}
      onPress={() => navigation.navigate("WindDown")}
      style={[styles.button, { backgroundColor: colors.inverseSurface }]}
    >
      <Icon icon={moonIcon} size={22} fill={DARK_COLORS.primary} />
      <View style={styles.texts}>
        <Text variant="bodyBold" color="inverseOnSurface">
          Wind down
        </Text>
        <Text variant="small" style={styles.length}>
          {minutes} min
        </Text>
      </View>
      <Icon icon={chevronRightIcon} size={20} fill={DARK_COLORS.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.sheet,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  length: { color: DARK_COLORS.onSurfaceVariant },
});
