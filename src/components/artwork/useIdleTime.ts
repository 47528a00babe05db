import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";

import { IDLE_LOOP_MS } from "./idleCurves";
import { useIsScreenFocused } from "./useIsScreenFocused";

function createLoop(time: Animated.Value): Animated.CompositeAnimation {
  return Animated.loop(
    Animated.timing(time, {
      toValue: IDLE_LOOP_MS,
      duration: IDLE_LOOP_MS,
      easing: Easing.linear,
      isInteraction: false,
      // react-native-web has no native driver, and runs a loop that requests one only once.
      useNativeDriver: Platform.OS !== "web",
    }),
  );
}

/** Loops from 0 to `IDLE_LOOP_MS`. It stays at 0 without the focus and under Reduce Motion. */
export function useIdleTime(): Animated.Value {
  const [time] = useState(() => new Animated.Value(0));
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isFocused) return;
    let loop: Animated.CompositeAnimation | null = null;
    let isSubscribed = true;

    function setIsLooping(isLooping: boolean): void {
      loop?.stop();
      time.setValue(0);
      loop = isLooping ? createLoop(time) : null;
      loop?.start();
    }

    function applyReduceMotion(isMotionReduced: boolean): void {
      if (isSubscribed) setIsLooping(!isMotionReduced);
    }

    void AccessibilityInfo.isReduceMotionEnabled().then(applyReduceMotion);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      applyReduceMotion,
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
      setIsLooping(false);
    };
  }, [isFocused, time]);

  return time;
}
