import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";

import { FADE_DURATION_MS, FadeInView } from "@/src/app/session/FadeInView";
import { PhaseLabel } from "@/src/app/session/PhaseLabel";
import { SkyText } from "@/src/app/session/sea/SkyText";
import { SessionControls } from "@/src/app/session/SessionControls";
import { SessionOverlay } from "@/src/app/session/SessionOverlay";
import type { CurrentPhase } from "@/src/app/session/useCurrentPhase";
import { Touchable } from "@/src/components/Touchable";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";
import { formatRemainingTime } from "@/src/lib/breathing/windDown";
import { WIND_DOWN_COLORS } from "@/src/ui/styles/colors";
import { RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

import { useAutoHiddenControls } from "./useAutoHiddenControls";
import { WindDownText } from "./WindDownText";

interface WindDownOverlayProps {
  session: ActiveSession;
  phase: CurrentPhase;
  position: SharedValue<number>;
  dimLevel: SharedValue<number>;
}

export function WindDownOverlay(props: WindDownOverlayProps): ReactNode {
  const { session, phase, position, dimLevel } = props;
  const { areVisible, show } = useAutoHiddenControls(session.isPaused);
  // An active tap gesture would cancel the press of a visible button.
  const tap = Gesture.Tap().enabled(!areVisible).runOnJS(true).onStart(show);
  const controlsLevel = useDerivedValue(() =>
    withTiming(areVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  );
  const labelStyle = useAnimatedStyle(() => ({
    opacity: Math.max(controlsLevel.get(), 1 - dimLevel.get()),
  }));

  const header = (
    <Animated.View style={labelStyle}>
      <SkyText clearHeight={160}>
        <PhaseLabel
          session={session}
          phaseName={phase.name}
          position={position}
          color={WIND_DOWN_COLORS.text}
        />
      </SkyText>
    </Animated.View>
  );

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={tap}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <SessionOverlay focusKey={areVisible} header={header}>
            <FadeInView
              key={String(areVisible)}
              style={areVisible ? styles.footerWithControls : undefined}
            >
              <WindDownText variant="letter" style={styles.remainingTime}>
                {formatRemainingTime(session.plan, phase.breathIndex)}
              </WindDownText>
              {areVisible ? (
                <SessionControls session={session} color={WIND_DOWN_COLORS.text} />
              ) : (
                <Touchable
                  label="Ends by itself. Tap for controls."
                  onPress={show}
                  style={styles.hint}
                >
                  <WindDownText variant="small">Ends by itself. Tap for controls.</WindDownText>
                </Touchable>
              )}
            </FadeInView>
          </SessionOverlay>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  footerWithControls: { gap: 16 },
  remainingTime: { fontSize: 22 },
  hint: { padding: 4, marginBottom: SMALL_GAP, borderRadius: RADIUS.chip },
});
