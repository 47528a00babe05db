import type { ReactNode } from "react";
import type { TextProps as NativeTextProps } from "react-native";
import { customText } from "react-native-paper";

import { useColors } from "@/src/hooks/useColors";
import type { ColorName } from "@/src/ui/styles/colors";
import type { TypeVariant } from "@/src/ui/styles/typography";

const PaperText = customText<TypeVariant>();

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

/** At twice their size, single words in these variants would be wider than a phone. */
const MAX_FONT_SCALES: Partial<Record<TypeVariant, number>> = {
  phase: 1.2,
  title: 1.4,
  heading: 1.7,
};

export function Text({
  variant = "body",
  color = "onSurface",
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[{ color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
