import { type ReactNode, useEffect } from "react";
import { Image, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { GuidedCat } from "@/src/components/artwork/GuidedCat";
import type { CatEyes } from "@/src/components/artwork/CatFigure";
import { useAppSelector } from "@/src/hooks/store";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { DARK_COLORS, WIND_DOWN_COLORS } from "@/src/ui/styles/colors";

import type { SeaLayout } from "./seaLayout";
import { WaveLayer } from "./WaveLayer";
import { BACK_WAVE, FRONT_WAVE, MIDDLE_WAVE } from "./waves";

const GLOW = { size: 520, exhaledCenter: 466, inhaleLift: 24, exhaledScale: 0.85, swell: 0.25 };
const CAT = { width: 320, exhaledTop: 392, inhaleLift: 45, tiltDegrees: 1.2 };
const RISE = { distance: 84, durationMs: 1400 };
/** Under Reduce Motion the tide stands half way, and the scene darkens on the exhale instead. */
const STILL_TIDE_LEVEL = 0.5;
const EXHALED_SHADE_OPACITY = 0.5;

interface SeaSceneProps {
  layout: SeaLayout;
  /** From 0 (exhaled) to 1 (inhaled). */
  breathLevel: SharedValue<number>;
  eyes: CatEyes;
  /** Makes room for the buttons of Feeling. */
  isRaised?: boolean;
}

/** The cat afloat before the moon. All of its motion runs on the UI thread. */
export function SeaScene({
  layout,
  breathLevel,
  eyes,
  isRaised = false,
}: SeaSceneProps): ReactNode {
  const { breed, cushion } = useAppSelector(selectAppearance);
  const isMotionReduced = useReducedMotion();
  const { scale, top } = layout;
  const tideLevel = useDerivedValue(() => (isMotionReduced ? STILL_TIDE_LEVEL : breathLevel.get()));
  const rise = useSharedValue(isRaised ? 1 : 0);

  useEffect(() => {
    const config = { duration: RISE.durationMs, easing: Easing.inOut(Easing.sin) };
    rise.set(withTiming(isRaised ? 1 : 0, config));
  }, [isRaised, rise]);

  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -RISE.distance * scale * rise.get() }],
  }));
  const glowStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -GLOW.inhaleLift * scale * tideLevel.get() },
      { scale: GLOW.exhaledScale + GLOW.swell * tideLevel.get() },
    ],
  }));
  const catStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -CAT.inhaleLift * scale * tideLevel.get() },
      { rotate: `${CAT.tiltDegrees * (tideLevel.get() - STILL_TIDE_LEVEL)}deg` },
    ],
  }));
  const shadeStyle = useAnimatedStyle(() => ({
    opacity: EXHALED_SHADE_OPACITY * (1 - breathLevel.get()) * (1 - rise.get()),
  }));

  const glowSize = GLOW.size * scale;
  const glowTop = top + GLOW.exhaledCenter * scale - glowSize / 2;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <Image source={require("@/assets/images/sea/sky.webp")} style={styles.sky} />
      <Animated.View style={[StyleSheet.absoluteFill, riseStyle]}>
        <Animated.View testID="glow" style={[styles.centered, { top: glowTop }, glowStyle]}>
          <Image
            source={require("@/assets/images/sea/glow.webp")}
            style={{ width: glowSize, height: glowSize }}
          />
        </Animated.View>
        <WaveLayer wave={BACK_WAVE} layout={layout} tideLevel={tideLevel} />
        <Animated.View style={[styles.centered, { top: top + CAT.exhaledTop * scale }, catStyle]}>
          <GuidedCat
            breed={breed}
            cushion={cushion}
            width={CAT.width * scale}
            eyes={eyes}
            breathLevel={breathLevel}
          />
        </Animated.View>
        <WaveLayer wave={MIDDLE_WAVE} layout={layout} tideLevel={tideLevel} />
        <WaveLayer wave={FRONT_WAVE} layout={layout} tideLevel={tideLevel} />
      </Animated.View>
      {isMotionReduced && (
        <Animated.View testID="shade" style={[StyleSheet.absoluteFill, styles.shade, shadeStyle]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: "hidden", pointerEvents: "none", backgroundColor: DARK_COLORS.background },
  sky: { width: "100%", height: "100%" },
  centered: { position: "absolute", left: 0, right: 0, alignItems: "center" },
  shade: { backgroundColor: WIND_DOWN_COLORS.background },
});
