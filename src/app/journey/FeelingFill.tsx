import { type ReactNode, useId } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { useColors } from "@/src/hooks/useColors";
import type { FeelingValue } from "@/src/lib/records/feeling";

const TILE_SIZE = 6;
const DIAGONAL_STRIPES = "M-1 1L1 -1M-1 7L7 -1M5 7L7 5";
const TINT_OPACITY = 0.3;

interface FeelingFillProps {
  feeling: FeelingValue;
  style?: StyleProp<ViewStyle>;
}

/** A segment of a chart. Softer is solid, same is hollow and tight is striped, whatever the hue. */
export function FeelingFill({ feeling, style }: FeelingFillProps): ReactNode {
  const color = useColors()[feeling];
  const patternId = useId();
  const isSolid = feeling === "softer";

  return (
    <View
      style={[styles.fill, { borderColor: color }, isSolid && { backgroundColor: color }, style]}
    >
      {!isSolid && (
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: color, opacity: TINT_OPACITY }]}
        />
      )}
      {feeling === "tight" && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern
              id={patternId}
              width={TILE_SIZE}
              height={TILE_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Path d={DIAGONAL_STRIPES} stroke={color} strokeWidth={2} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { overflow: "hidden", borderWidth: 1.5, borderRadius: 5 },
});
