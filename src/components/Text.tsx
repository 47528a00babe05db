import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useColors } from "@/src/hooks/useColors";
import type { ColorName } from "@/src/ui/styles/colors";
import { TYPE_STYLES, type TypeVariant } from "@/src/ui/styles/typography";

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** At twice their size, single words in these variants would be wider than a phone. */
const MAX_FONT_SCALES: Partial<Record<TypeVariant, number>> = { phase: 1.2, title: 1.4 };

export function Text({
  variant = "body",
  color = "onSurface",
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPE_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
