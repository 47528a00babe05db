import type { ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";

import { DARK_THEME } from "@/src/ui/styles/themes";

import { ScreenStatusBar } from "./ScreenStatusBar";

/** Wraps a screen that is dark in both system themes. */
export function DarkTheme({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider theme={DARK_THEME}>
      <ScreenStatusBar isOverDark />
      {children}
    </ThemeProvider>
  );
}
