import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";

import { BODY_PIVOT, MAX_BODY_SWELL, MAX_HEAD_LIFT, TAIL_PIVOT } from "./catGeometry";
import { BREED_IMAGES, CUSHION_IMAGES } from "./catImages";
import { CatLayer } from "./CatLayer";
import { BLINK_ANIMATIONS, IDLE_ANIMATIONS } from "./idleAnimations";
import type { StillCatProps } from "./StillCat";
import { useIsScreenFocused } from "./useIsScreenFocused";

const BLINK_FRAMES = ["open", "half", "closed"] as const;

interface AnimatedCatProps extends StillCatProps {
  breathLevel?: SharedValue<number>;
  /** Called when the images are ready to be drawn. */
  onLoad?: () => void;
}

export default function AnimatedCat({
  breed,
  cushion,
  eyes,
  scale,
  isNight,
  breathLevel,
  onLoad,
}: AnimatedCatProps): ReactElement {
  const isFocused = useIsScreenFocused();
  const isMotionReduced = useReducedMotion();
  const isIdle = breathLevel === undefined && isFocused && !isMotionReduced;
  const isGuided = breathLevel !== undefined && !isMotionReduced;
  const isBlinking = isIdle && eyes === "open";
  const eyeFrames = isBlinking ? BLINK_FRAMES : [eyes];

  const images = BREED_IMAGES[breed];
  const layerProps = { scale, isNight };

  const guidedBodyStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 + MAX_BODY_SWELL * (breathLevel?.value ?? 0) }],
  }));
  const guidedHeadStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -MAX_HEAD_LIFT * scale * (breathLevel?.value ?? 0) }],
  }));

  return (
    <>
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
        <CatLayer name="head" source={images.head} onLoad={onLoad} {...layerProps} />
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
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
