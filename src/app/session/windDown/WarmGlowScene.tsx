import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";

import { getSeaLayout } from "@/src/app/session/sea/seaLayout";
import { GuidedCat } from "@/src/components/artwork/GuidedCat";
import { useAppSelector } from "@/src/hooks/store";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { WIND_DOWN_COLORS } from "@/src/ui/styles/colors";

const GLOW = { size: 520, center: 420, exhaledScale: 0.86, swell: 0.16, exhaledOpacity: 0.6 };
const CAT = { width: 290, top: 376 };

const { background } = WIND_DOWN_COLORS;
/** About half of the glow's light remains, and less of the cat's. */
const DIM_COLORS = [`${background}73`, `${background}80`, `${background}BF`] as const;
const DIM_LOCATIONS = [0, 0.42, 0.68] as const;

interface WarmGlowSceneProps {
  breathLevel: SharedValue<number>;
  /** From 0 (full light) to 1 (dimmed). */
  dimLevel: SharedValue<number>;
}

export function WarmGlowScene({ breathLevel, dimLevel }: WarmGlowSceneProps): ReactNode {
  const { breed, cushion } = useAppSelector(selectAppearance);
  const { width, height } = useWindowDimensions();
  const { scale, top } = getSeaLayout(width, height);
  const isMotionReduced = useReducedMotion();
  const glowSize = GLOW.size * scale;

  const glowStyle = useAnimatedStyle(() => ({
    opacity: GLOW.exhaledOpacity + (1 - GLOW.exhaledOpacity) * breathLevel.get(),
    transform: [
      { scale: isMotionReduced ? 1 : GLOW.exhaledScale + GLOW.swell * breathLevel.get() },
    ],
  }));
  const dimStyle = useAnimatedStyle(() => ({ opacity: dimLevel.get() }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <Animated.View
        style={[styles.centered, { top: top + GLOW.center * scale - glowSize / 2 }, glowStyle]}
      >
        <Image
          source={require("@/assets/images/sea/glow-warm.webp")}
          style={{ width: glowSize, height: glowSize }}
        />
      </Animated.View>
      <View style={[styles.centered, { top: top + CAT.top * scale }]}>
        <GuidedCat
          breed={breed}
          cushion={cushion}
          width={CAT.width * scale}
          eyes="closed"
          isNight
          breathLevel={breathLevel}
        />
      </View>
      <Animated.View testID="dim" style={[StyleSheet.absoluteFill, dimStyle]}>
        <LinearGradient colors={DIM_COLORS} locations={DIM_LOCATIONS} style={styles.gradient} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: "hidden", pointerEvents: "none", backgroundColor: background },
  centered: { position: "absolute", left: 0, right: 0, alignItems: "center" },
  gradient: { flex: 1 },
});
