import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "@/src/hooks/useServices";

const HIDE_DELAY_MS = 8000;

interface AutoHiddenControls {
  areVisible: boolean;
  show(): void;
}

/** Hides the controls after a while, unless the session is paused or a screen reader is on. */
export function useAutoHiddenControls(isPaused: boolean): AutoHiddenControls {
  const { device } = useServices();
  const [areShown, setAreShown] = useState(true);

  useEffect(() => {
    if (!areShown || isPaused) return;
    const timer = setTimeout(async () => {
      // A browser cannot tell, and always answers `true`.
      const hasScreenReader =
        device.platform !== "web" && (await AccessibilityInfo.isScreenReaderEnabled());
      if (!hasScreenReader) setAreShown(false);
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [areShown, device, isPaused]);

  return { areVisible: areShown || isPaused, show: () => setAreShown(true) };
}
