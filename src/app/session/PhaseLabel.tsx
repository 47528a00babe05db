import type { ReactNode } from "react";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/src/components/Text";
import { useServices } from "@/src/hooks/useServices";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";
import { type BreathPhaseName, getBreathPhase } from "@/src/lib/breathing/breathPhase";

import { PHASE_LABELS } from "./phaseLabels";

const FADE_SECONDS = 0.3;

interface PhaseLabelProps {
  session: ActiveSession;
  phaseName: BreathPhaseName;
  position: SharedValue<number>;
  color: string;
}

export function PhaseLabel({ session, phaseName, position, color }: PhaseLabelProps): ReactNode {
  const { device } = useServices();
  const { plan, isPaused } = session;
  const pausedLabel = session.position === 0 ? "Ready?" : "Paused";

  const fadeStyle = useAnimatedStyle(() => {
    if (isPaused) return { opacity: 1 };
    const { name, progress, durationSeconds } = getBreathPhase(plan, position.get());
    // While JavaScript is stalled, no label is better than the previous phase's.
    if (name !== phaseName) return { opacity: 0 };
    const edgeDistance = name === "leadIn" ? 1 - progress : Math.min(progress, 1 - progress);
    return { opacity: Math.min((edgeDistance * durationSeconds) / FADE_SECONDS, 1) };
  });

  return (
    // A browser has no announcement API. On Android, a live region would repeat the announcement.
    <Animated.View
      aria-live={device.platform === "web" ? "assertive" : undefined}
      style={fadeStyle}
    >
      <Text role="heading" variant="phase" isCentered style={{ color }}>
        {isPaused ? pausedLabel : PHASE_LABELS[phaseName]}
      </Text>
    </Animated.View>
  );
}
