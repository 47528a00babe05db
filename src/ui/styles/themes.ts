import { DefaultTheme, type MD3Theme } from "react-native-paper";

import { type Colors, DARK_COLORS, LIGHT_COLORS } from "./colors";
import { TYPE_STYLES } from "./typography";

export type AppTheme = MD3Theme & { colors: Colors; fonts: typeof TYPE_STYLES };

// Paper's Babel plugin cannot isolate `MD3DarkTheme`: importing it bundles the whole library.
function createTheme(colors: Colors, dark: boolean): AppTheme {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, ...colors },
    fonts: { ...DefaultTheme.fonts, ...TYPE_STYLES },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);
