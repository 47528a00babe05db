import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { css } from "react-native-reanimated";

export const FADE_DURATION_MS = 700;

interface FadeInViewProps {
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades in when it mounts. */
export function FadeInView({ style, children }: FadeInViewProps): ReactNode {
  return <Animated.View style={[animations.fadeIn, style]}>{children}</Animated.View>;
}

const animations = css.create({
  fadeIn: { animationName: { from: { opacity: 0 } }, animationDuration: FADE_DURATION_MS },
});
