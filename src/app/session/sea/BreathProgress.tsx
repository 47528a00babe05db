import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import {
  getCycleSeconds,
  LEAD_IN_SECONDS,
  type SessionPlan,
} from "@/src/lib/breathing/sessionPlan";
import { DARK_COLORS } from "@/src/ui/styles/colors";
import { RADIUS } from "@/src/ui/styles/layout";

const SEGMENT_WIDTH = 44;

interface BreathProgressProps {
  plan: SessionPlan;
  position: SharedValue<number>;
}

function Segment({ plan, position, index }: BreathProgressProps & { index: number }): ReactNode {
  const cycleSeconds = getCycleSeconds(plan.durations);
  // A value of its own, so that the style of a full or empty bar is not sent again on each frame.
  const progress = useDerivedValue(() =>
    clamp((position.get() - LEAD_IN_SECONDS) / cycleSeconds - index, 0, 1),
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * SEGMENT_WIDTH }],
  }));

  return (
    <View style={styles.segment}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

/** One bar for each breath. It is decorative: the text below it gives the count. */
export function BreathProgress(props: BreathProgressProps): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: props.plan.breathCount }, (_, index) => (
        <Segment key={index} index={index} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: 6 },
  segment: {
    width: SEGMENT_WIDTH,
    height: 5,
    overflow: "hidden",
    borderRadius: RADIUS.pill,
    backgroundColor: "rgba(246, 236, 220, 0.2)",
  },
  fill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: DARK_COLORS.primary },
});
