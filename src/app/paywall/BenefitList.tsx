import bellIcon from "@iconify-icons/mdi/bell-outline";
import chartIcon from "@iconify-icons/mdi/chart-line";
import pawIcon from "@iconify-icons/mdi/paw";
import tuneIcon from "@iconify-icons/mdi/tune-variant";
import moonIcon from "@iconify-icons/mdi/weather-night";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { MAX_WIND_DOWN_MINUTES, MIN_WIND_DOWN_MINUTES } from "@/src/constants/limits";
import { GAP, SMALL_GAP } from "@/src/ui/styles/layout";

const BENEFITS = [
  { icon: bellIcon, text: "Calls that learn when you answer" },
  { icon: chartIcon, text: "Every week, and the full letter" },
  { icon: tuneIcon, text: "A tuned pace and your own patterns" },
  { icon: pawIcon, text: "Breeds, cushions and rooms" },
  {
    icon: moonIcon,
    text: `Sleep sounds, ${MIN_WIND_DOWN_MINUTES} to ${MAX_WIND_DOWN_MINUTES} minutes`,
  },
];

/** Below this window height, the list is smaller, so that the purchase button stays in view. */
const COMPACT_HEIGHT = 700;

export function BenefitList(): ReactNode {
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;

  return (
    <View role="list" style={isCompact ? styles.compactList : styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.item}>
          <Icon icon={icon} size={20} color="secondary" />
          <Text variant={isCompact ? "small" : "body"} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SMALL_GAP, marginBottom: 4 },
  compactList: { gap: 3 },
  item: { flexDirection: "row", alignItems: "center", gap: GAP },
  text: { flex: 1 },
});
