import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "@/src/hooks/useServices";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";

import { PHASE_LABELS } from "./phaseLabels";
import type { CurrentPhase } from "./useCurrentPhase";

/** Wind down then goes still, so that a phone on the bedside table does not buzz for minutes. */
const HAPTIC_BREATH_COUNT = 3;

/** Marks each phase for someone who is not looking. On the web, `PhaseLabel` is the announcement. */
export function usePhaseCues({ isPaused }: ActiveSession, phase: CurrentPhase): void {
  const { device, haptics, lifecycle } = useServices();
  const { name, breathIndex } = phase;

  useEffect(() => {
    if (isPaused || name === "leadIn" || !lifecycle.isForeground()) return;
    if (name !== "finished") AccessibilityInfo.announceForAccessibility(PHASE_LABELS[name]);

    if (device.kind === "desktop" || name === "hold" || name === "hold2") return;
    const startedBreathCount = name === "finished" ? breathIndex : breathIndex + 1;
    if (startedBreathCount <= HAPTIC_BREATH_COUNT) haptics.playCue(name);
  }, [breathIndex, device, haptics, isPaused, lifecycle, name]);
}
