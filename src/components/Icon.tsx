import type { IconifyIcon } from "@iconify/types";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/src/hooks/useColors";
import type { ColorName } from "@/src/ui/styles/colors";

/** A module of `@iconify-icons/mdi`. Each icon is bundled alone, where the icon font is 1.3 MB. */
export type IconSource = IconifyIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
  /** Overrides `color`, for an icon over artwork. */
  fill?: string;
}

const PATH_DATA = / d="([^"]+)"/;

export function Icon({ icon, size = 24, color = "onSurface", fill }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={PATH_DATA.exec(icon.body)?.[1]} fill={fill ?? colors[color]} />
      </Svg>
    </View>
  );
}
