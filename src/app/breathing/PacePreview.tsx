import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { getSeaLayout } from "@/src/app/session/sea/seaLayout";
import { SeaScene } from "@/src/app/session/sea/SeaScene";
import { useIsScreenFocused } from "@/src/components/artwork/useIsScreenFocused";
import { SECOND_MS } from "@/src/constants/time";
import { getBreathLevel } from "@/src/lib/breathing/breathPhase";
import {
  createThreeBreathPlan,
  getCycleSeconds,
  LEAD_IN_SECONDS,
} from "@/src/lib/breathing/sessionPlan";
import type { PhaseDurations } from "@/src/lib/records/pattern";
import { DARK_COLORS } from "@/src/ui/styles/colors";
import { RADIUS } from "@/src/ui/styles/layout";

/** The card is a window on the middle of a taller scene. */
const CARD_HEIGHT = 180;
const SCENE_HEIGHT = 380;
const SCENE_TOP = -122;

/** The cat breathes `durations` without sound, so that a pattern can be felt before a session. */
export function PacePreview({ durations }: { durations: PhaseDurations }): ReactNode {
  const isScreenFocused = useIsScreenFocused();
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const plan = useMemo(() => createThreeBreathPlan(durations, false), [durations]);
  const cyclePosition = useSharedValue(0);
  const breathLevel = useDerivedValue(() =>
    isMotionReduced ? 1 : getBreathLevel(plan, LEAD_IN_SECONDS + cyclePosition.get()),
  );

  useEffect(() => {
    if (!isScreenFocused || isMotionReduced) return;
    const cycleSeconds = getCycleSeconds(plan.durations);
    const config = { duration: cycleSeconds * SECOND_MS, easing: Easing.linear };
    cyclePosition.set(0);
    cyclePosition.set(withRepeat(withTiming(cycleSeconds, config), -1));
    return () => cancelAnimation(cyclePosition);
  }, [cyclePosition, isMotionReduced, isScreenFocused, plan]);

  return (
    <View style={styles.card} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <View style={styles.scene}>
          <SeaScene
            layout={getSeaLayout(width, SCENE_HEIGHT)}
            breathLevel={breathLevel}
            eyes="closed"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    height: CARD_HEIGHT,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.background,
  },
  scene: { height: SCENE_HEIGHT, top: SCENE_TOP },
});
