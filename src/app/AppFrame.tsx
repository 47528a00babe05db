import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { DARK_THEME, LIGHT_THEME } from "@/src/ui/styles/themes";
import { FONT_SOURCES } from "@/src/ui/styles/typography";

/** Provides the theme, the fonts and the safe area. It needs no store. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const backgroundColor = theme.colors.background;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  // The root view shows during rotation and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider theme={theme}>
        <StatusBar style="auto" />
        <View style={[styles.frame, { backgroundColor }]}>
          {(areFontsLoaded || fontError !== null) && children}
        </View>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
