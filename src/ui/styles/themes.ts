import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { type Colors, DARK_COLORS, LIGHT_COLORS } from "./colors";
import { TYPE_STYLES } from "./typography";

export type AppTheme = MD3Theme & { colors: Colors };

// Android ignores a custom font whose style also sets a weight.
const fonts = configureFonts({
  config: { fontFamily: TYPE_STYLES.body.fontFamily, fontWeight: "normal", letterSpacing: 0 },
});

function createTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  const { surface } = colors;
  const elevation = {
    level0: "transparent",
    level1: surface,
    level2: surface,
    level3: surface,
    level4: surface,
    level5: surface,
  };
  return { ...baseTheme, fonts, colors: { ...baseTheme.colors, ...colors, elevation } };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
