import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";

import type { Breed, Cushion } from "@/src/constants/appearance";

import { BODY_PIVOT, CAT_CANVAS, MAX_BODY_SWELL, MAX_HEAD_LIFT, TAIL_PIVOT } from "./catGeometry";
import { BREED_IMAGES, CUSHION_IMAGES } from "./catImages";
import { CatLayer } from "./CatLayer";
import { BLINK_ANIMATIONS, IDLE_ANIMATIONS } from "./idleAnimations";
import { useIsScreenFocused } from "./useIsScreenFocused";

const BLINK_FRAMES = ["open", "half", "closed"] as const;

export type CatEyes = "open" | "closed" | "happy";

interface CatProps {
  breed: Breed;
  cushion: Cushion;
  /** In points. The height is three quarters of it. */
  width: number;
  eyes?: CatEyes;
  isNight?: boolean;
  /** From 0 (exhaled) to 1 (inhaled). Replaces the idle animations. */
  breathLevel?: SharedValue<number>;
}

export function Cat({
  breed,
  cushion,
  width,
  eyes = "open",
  isNight = false,
  breathLevel,
}: CatProps): ReactElement {
  const isFocused = useIsScreenFocused();
  const isMotionReduced = useReducedMotion();
  const isIdle = breathLevel === undefined && isFocused && !isMotionReduced;
  const isGuided = breathLevel !== undefined && !isMotionReduced;
  const isBlinking = isIdle && eyes === "open";
  const eyeFrames = isBlinking ? BLINK_FRAMES : [eyes];

  const images = BREED_IMAGES[breed];
  const scale = width / CAT_CANVAS.width;
  const layerProps = { scale, isNight };

  const guidedBodyStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 + MAX_BODY_SWELL * (breathLevel?.value ?? 0) }],
  }));
  const guidedHeadStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -MAX_HEAD_LIFT * scale * (breathLevel?.value ?? 0) }],
  }));

  return (
    <View aria-hidden style={[styles.canvas, { width, height: CAT_CANVAS.height * scale }]}>
      <CatLayer name="cushion" source={CUSHION_IMAGES[cushion]} {...layerProps} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { transformOrigin: [BODY_PIVOT.x * scale, BODY_PIVOT.y * scale, 0] },
          isIdle && IDLE_ANIMATIONS.body,
          isGuided && guidedBodyStyle,
        ]}
      >
        <CatLayer name="body" source={images.body} {...layerProps} />
      </Animated.View>
      <CatLayer name="paws" source={images.paws} {...layerProps} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { transformOrigin: [TAIL_PIVOT.x * scale, TAIL_PIVOT.y * scale, 0] },
          isIdle && IDLE_ANIMATIONS.tail,
        ]}
      >
        <CatLayer name="tail" source={images.tail} {...layerProps} />
      </Animated.View>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          isIdle && IDLE_ANIMATIONS.head,
          isGuided && guidedHeadStyle,
        ]}
      >
        <CatLayer name="head" source={images.head} {...layerProps} />
        {eyeFrames.map((frame) => (
          <Animated.View
            key={frame}
            style={[
              StyleSheet.absoluteFill,
              frame !== eyes && styles.hidden,
              isBlinking && frame !== "happy" && BLINK_ANIMATIONS[frame],
            ]}
          >
            <CatLayer name="eyes" source={images.eyes[frame]} {...layerProps} />
          </Animated.View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: "none" },
  hidden: { opacity: 0 },
});
