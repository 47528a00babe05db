import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsShortWindow } from "@/src/app/session/useIsShortWindow";
import { DARK_COLORS } from "@/src/ui/styles/colors";
import { GAP, RADIUS } from "@/src/ui/styles/layout";

import { getSeaLayout } from "./seaLayout";

/** With less height than this for each unit of font scale, the text reaches the bright glow. */
const MIN_HEIGHT_WITHOUT_BACKING = 560;

interface SkyTextProps {
  /** The height of the dark sky above the glow, in design units. The text ends there. */
  clearHeight: number;
  header?: ReactNode;
  children: ReactNode;
}

/** Text over the sky, with a dark backing where it would otherwise lose its contrast. */
export function SkyText({ clearHeight, header, children }: SkyTextProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { top, scale } = getSeaLayout(width, height);
  const minHeight = top + clearHeight * scale - insets.top - GAP * 2;
  const isBesideGlow = useIsShortWindow();
  const hasBacking = !isBesideGlow && height / fontScale < MIN_HEIGHT_WITHOUT_BACKING;

  return (
    <View style={[styles.sky, { minHeight }]}>
      <View>{header}</View>
      <View style={[styles.texts, hasBacking && styles.backing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    alignItems: "center",
    justifyContent: "space-between",
    gap: GAP,
    marginTop: GAP,
  },
  texts: { gap: 2 },
  backing: { padding: GAP, borderRadius: RADIUS.card, backgroundColor: DARK_COLORS.backdrop },
});
