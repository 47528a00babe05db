import type { ReactElement } from "react";
import { Image } from "react-native";

const CORNER_RADIUS_RATIO = 0.225;

interface AppIconProps {
  size: number;
  isSquare?: boolean;
}

export function AppIcon({ size, isSquare = false }: AppIconProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={require("@/assets/images/app-icon.webp")}
      fadeDuration={0}
      style={{ width: size, height: size, borderRadius: isSquare ? 0 : size * CORNER_RADIUS_RATIO }}
    />
  );
}
