import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader speak `message`. `role="alert"` does that only in a browser. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
