import playIcon from "@iconify-icons/mdi/play";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { Card } from "@/src/components/Card";
import { Icon } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { useIsLargeWindow } from "@/src/hooks/useIsLargeWindow";
import { createThreeBreathPlan, getBreathingSeconds } from "@/src/lib/breathing/sessionPlan";
import type { PhaseDurations } from "@/src/lib/records/pattern";
import { GAP } from "@/src/ui/styles/layout";

import { getCurvePath } from "./curvePath";

const STROKE_WIDTH = 3;
/** The shaded area continues this far below the curve's lowest point. */
const BASE_HEIGHT = 10;

interface CurveCardProps {
  durations: PhaseDurations;
  onTry: () => void;
}

export function CurveCard({ durations, onTry }: CurveCardProps): ReactNode {
  const colors = useColors();
  const height = useIsLargeWindow() ? 275 : 104;
  const [width, setWidth] = useState(0);
  const curveWidth = width - 2 * STROKE_WIDTH;
  const path = getCurvePath(durations, curveWidth, height - BASE_HEIGHT - STROKE_WIDTH);
  const totalSeconds = getBreathingSeconds(createThreeBreathPlan(durations, false));

  return (
    <Card background="secondaryContainer" style={styles.card}>
      <View
        aria-hidden
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <G transform={`translate(${STROKE_WIDTH} ${STROKE_WIDTH})`}>
              <Path d={`${path}v${BASE_HEIGHT}H0Z`} fill={colors.secondary} fillOpacity={0.25} />
              <Path
                d={path}
                fill="none"
                stroke={colors.onSecondaryContainer}
                strokeWidth={STROKE_WIDTH}
                strokeLinecap="round"
              />
            </G>
          </Svg>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="smallBold" color="onSecondaryContainer">
          Three breaths take {totalSeconds} s
        </Text>
        <Touchable label="Try it" onPress={onTry} style={styles.tryButton}>
          <Icon icon={playIcon} size={20} color="onSecondaryContainer" />
          <Text variant="smallBold" color="onSecondaryContainer">
            Try it
          </Text>
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 22, paddingBottom: 0 },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  tryButton: { flexDirection: "row", alignItems: "center", gap: 4 },
});
