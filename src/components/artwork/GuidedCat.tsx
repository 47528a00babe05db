import type { ReactElement } from "react";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";

import { CatFigure, type CatProps } from "./CatFigure";
import { CAT_CANVAS, MAX_BODY_SWELL, MAX_HEAD_LIFT } from "./catGeometry";

interface GuidedCatProps extends CatProps {
  /** From 0 (exhaled) to 1 (inhaled). */
  breathLevel: SharedValue<number>;
}

/** The cat that breathes along. It imports Reanimated, so only the breathing screens may use it. */
export function GuidedCat({ breathLevel, eyes = "open", ...props }: GuidedCatProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const bodySwell = isMotionReduced ? 0 : MAX_BODY_SWELL;
  const headLift = isMotionReduced ? 0 : (MAX_HEAD_LIFT * props.width) / CAT_CANVAS.width;

  const bodyStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 + bodySwell * breathLevel.value }],
  }));
  const headStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -headLift * breathLevel.value }],
  }));

  return (
    <CatFigure
      {...props}
      eyeFrames={[eyes]}
      renderPart={(part, style, layers) => (
        <Animated.View style={[style, part === "body" && bodyStyle, part === "head" && headStyle]}>
          {layers}
        </Animated.View>
      )}
    />
  );
}
