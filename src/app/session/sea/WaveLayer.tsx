import { type ReactNode, useMemo } from "react";
import { Image, type ImageRequireSource, StyleSheet, View } from "react-native";
import Animated, {
  css,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";

import { SECOND_MS } from "@/src/constants/time";

import type { SeaLayout } from "./seaLayout";

const TILE_SIZE = { width: 640, height: 240 };

export interface Wave {
  source: ImageRequireSource;
  /** The colour of the tile's bottom edge, which continues below it. */
  waterColor: string;
  exhaledTop: number;
  inhaleLift: number;
  /** The time to drift by one tile. */
  driftSeconds: number;
  driftDirection: "normal" | "reverse";
}

interface WaveLayerProps {
  wave: Wave;
  layout: SeaLayout;
  tideLevel: SharedValue<number>;
}

export function WaveLayer({ wave, layout, tideLevel }: WaveLayerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  // Whole points, because a fractional width leaves a seam between tiles.
  const width = Math.round(TILE_SIZE.width * layout.scale);
  const height = Math.round(TILE_SIZE.height * layout.scale);
  const tileCount = Math.ceil(layout.width / width) + 1;
  const lift = wave.inhaleLift * layout.scale;

  const tideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -lift * tideLevel.get() }],
  }));
  const driftAnimation = useMemo(
    () =>
      css.create({
        drift: {
          animationName: {
            from: { transform: [{ translateX: 0 }] },
            to: { transform: [{ translateX: -width }] },
          },
          animationDuration: wave.driftSeconds * SECOND_MS,
          animationDirection: wave.driftDirection,
          animationTimingFunction: "linear",
          animationIterationCount: "infinite",
        },
      }).drift,
    [wave, width],
  );

  return (
    <Animated.View
      style={[styles.layer, { top: layout.top + wave.exhaledTop * layout.scale }, tideStyle]}
    >
      <Animated.View
        style={[styles.tiles, { width: tileCount * width }, !isMotionReduced && driftAnimation]}
      >
        {Array.from({ length: tileCount }, (_, index) => (
          <Image
            key={index}
            source={wave.source}
            resizeMode="stretch"
            fadeDuration={0}
            style={{ width, height }}
          />
        ))}
      </Animated.View>
      <View
        style={[styles.water, { height: layout.height / 2, backgroundColor: wave.waterColor }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", left: 0, right: 0 },
  tiles: { flexDirection: "row" },
  water: { marginTop: -1 },
});
