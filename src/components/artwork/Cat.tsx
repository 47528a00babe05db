import { type ReactElement, useMemo } from "react";
import { Animated, type ViewStyle } from "react-native";

import { type CatEyes, CatFigure, type CatPart, type CatProps } from "./CatFigure";
import { CAT_CANVAS, MAX_BODY_SWELL, MAX_HEAD_LIFT, MAX_TAIL_DEGREES } from "./catGeometry";
import { IDLE_CURVES } from "./idleCurves";
import { useIdleTime } from "./useIdleTime";

const BLINK_FRAMES = ["open", "half", "closed"] as const;

type PartStyles = Partial<Record<CatPart, Animated.WithAnimatedObject<ViewStyle>>>;

function createIdleStyles(time: Animated.Value, scale: number, eyes: CatEyes): PartStyles {
  function getLevel(curveName: keyof typeof IDLE_CURVES): Animated.AnimatedInterpolation<number> {
    return time.interpolate({ ...IDLE_CURVES[curveName], extrapolate: "clamp" });
  }

  const inputRange = [0, 1];
  const breathLevel = getLevel("breath");
  const scaleY = breathLevel.interpolate({ inputRange, outputRange: [1, 1 + MAX_BODY_SWELL] });
  const translateY = breathLevel.interpolate({
    inputRange,
    outputRange: [0, -MAX_HEAD_LIFT * scale],
  });
  const rotate = getLevel("tail").interpolate({
    inputRange,
    outputRange: ["0deg", `${MAX_TAIL_DEGREES}deg`],
  });

  return {
    body: { transform: [{ scaleY }] },
    head: { transform: [{ translateY }] },
    tail: { transform: [{ rotate }] },
    open: { opacity: getLevel("openEyes") },
    half: { opacity: getLevel("halfEyes") },
    closed: { opacity: eyes === "open" ? getLevel("closedEyes") : 1 },
  };
}

/**
 * The idle cat: it breathes, blinks and moves its tail. It uses React Native's `Animated`, because
 * it is on the first screen, whose JavaScript budget has no room for Reanimated.
 */
export function Cat({ eyes = "open", ...props }: CatProps): ReactElement {
  const time = useIdleTime();
  const scale = props.width / CAT_CANVAS.width;
  const idleStyles = useMemo(() => createIdleStyles(time, scale, eyes), [time, scale, eyes]);

  return (
    <CatFigure
      {...props}
      eyeFrames={eyes === "open" ? BLINK_FRAMES : [eyes]}
      renderPart={(part, style, layers) => (
        // A view keeps the opacity that the native driver set, so closed eyes need a new view.
        <Animated.View key={part === "closed" ? eyes : part} style={[style, idleStyles[part]]}>
          {layers}
        </Animated.View>
      )}
    />
  );
}
