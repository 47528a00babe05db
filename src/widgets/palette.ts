import { type Colors, DARK_COLORS, LIGHT_COLORS } from "@/src/ui/styles/colors";

type HexColor = `#${string}`;

export interface WidgetPalette {
  background: HexColor;
  text: HexColor;
  secondaryText: HexColor;
  button: HexColor;
  buttonText: HexColor;
}

function createPalette(colors: Colors): WidgetPalette {
  return {
    background: colors.background as HexColor,
    text: colors.onSurface as HexColor,
    secondaryText: colors.onSurfaceVariant as HexColor,
    button: colors.primary as HexColor,
    buttonText: colors.onPrimary as HexColor,
  };
}

export const WIDGET_PALETTES = {
  light: createPalette(LIGHT_COLORS),
  dark: createPalette(DARK_COLORS),
  /** iOS draws tinted widgets in one colour and keeps only the opacity. */
  tinted: {
    background: "#00000000",
    text: "#FFFFFF",
    secondaryText: "#FFFFFFBF",
    button: "#FFFFFF33",
    buttonText: "#FFFFFF",
  } satisfies WidgetPalette,
};
