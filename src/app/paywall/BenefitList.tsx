import bellIcon from "@iconify-icons/mdi/bell-outline";
import chartIcon from "@iconify-icons/mdi/chart-line";
import pawIcon from "@iconify-icons/mdi/paw";
import tuneIcon from "@iconify-icons/mdi/tune-variant";
import moonIcon from "@iconify-icons/mdi/weather-night";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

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

export function BenefitList(): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.item}>
          <Icon icon={icon} size={20} color="secondary" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SMALL_GAP, marginBottom: 4 },
  item: { flexDirection: "row", alignItems: "center", gap: GAP },
  text: { flex: 1 },
});
