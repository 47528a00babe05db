import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CatFace } from "@/src/components/artwork/CatFace";
import { Icon } from "@/src/components/Icon";
import { useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

import { DEVICE_KINDS } from "./deviceKinds";

const DOT_OPACITIES = [0.35, 0.65, 1];

/** The cat between two devices. */
export function SyncIllustration(): ReactNode {
  const colors = useColors();
  const { breed } = useAppSelector(selectAppearance);
  const dots = DOT_OPACITIES.map((opacity) => (
    <View key={opacity} style={[styles.dot, { opacity, backgroundColor: colors.secondary }]} />
  ));

  return (
    <View aria-hidden style={styles.row}>
      <Icon icon={DEVICE_KINDS.phone.icon} size={36} color="secondary" />
      <View style={styles.dots}>{dots}</View>
      <View style={[styles.circle, { backgroundColor: colors.tertiaryContainer }]}>
        <CatFace breed={breed} feeling="softer" size={68} />
      </View>
      <View style={[styles.dots, styles.mirrored]}>{dots}</View>
      <Icon icon={DEVICE_KINDS.desktop.icon} size={36} color="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SMALL_GAP },
  circle: { padding: 8, borderRadius: RADIUS.pill },
  dots: { flexDirection: "row", gap: 5 },
  mirrored: { flexDirection: "row-reverse" },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
});
