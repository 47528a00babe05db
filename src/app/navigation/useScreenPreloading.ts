import { useEffect } from "react";

import { LAZY_SCREENS } from "./lazyScreens";

const PRELOAD_DELAY_MS = 1000;

/** Loads the other screens once the first one is usable, one in each turn of the event loop. */
export function useScreenPreloading(): void {
  useEffect(() => {
    const timers = Object.values(LAZY_SCREENS).map((screen, index) =>
      // A failed import is reported by the error boundary when the screen is opened.
      setTimeout(() => screen.preload().catch(() => {}), PRELOAD_DELAY_MS + index * 50),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
}
