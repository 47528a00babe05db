import { Fraunces_400Regular } from "@expo-google-fonts/fraunces/400Regular";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";

export const FONT_SOURCES = {
  Fraunces_400Regular,
  Fraunces_600SemiBold,
  Nunito_500Medium,
  Nunito_700Bold,
};

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createTypeStyle(
  fontFamily: keyof typeof FONT_SOURCES,
  fontSize: number,
  lineHeight: number,
): TypeStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const TYPE_STYLES = {
  phase: createTypeStyle("Fraunces_400Regular", 44, 52),
  title: createTypeStyle("Fraunces_600SemiBold", 30, 36),
  heading: createTypeStyle("Fraunces_600SemiBold", 20, 26),
  letter: createTypeStyle("Fraunces_400Regular", 19, 30),
  button: createTypeStyle("Nunito_700Bold", 17, 22),
  body: createTypeStyle("Nunito_500Medium", 16, 22),
  bodyBold: createTypeStyle("Nunito_700Bold", 16, 22),
  small: createTypeStyle("Nunito_500Medium", 14, 19),
  smallBold: createTypeStyle("Nunito_700Bold", 14, 19),
  caption: createTypeStyle("Nunito_500Medium", 12, 16),
  captionBold: createTypeStyle("Nunito_700Bold", 12, 16),
};

export type TypeVariant = keyof typeof TYPE_STYLES;
