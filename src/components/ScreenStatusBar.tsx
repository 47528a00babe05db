import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

/** Sets the status bar for a screen whose top does not follow the theme, while it has the focus. */
export function ScreenStatusBar({ isOverDark }: { isOverDark: boolean }): ReactNode {
  return useIsFocused() && <StatusBar style={isOverDark ? "light" : "dark"} />;
}
