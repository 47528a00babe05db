import arrowLeftIcon from "@iconify-icons/mdi/arrow-left";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/IconButton";
import type { Colors } from "@/src/ui/styles/colors";
import { RADIUS, TOUCH_TARGET } from "@/src/ui/styles/layout";

import { STEP_NAMES, type StepName } from "./steps";

interface StepHeaderProps {
  step: StepName;
  /** The theme's colours, or those that suit the wall if the header is over the room. */
  colors: Colors;
}

export function StepHeader({ step, colors }: StepHeaderProps): ReactNode {
  const navigation = useNavigation();
  const stepIndex = STEP_NAMES.indexOf(step);
  const currentDotStyle = [styles.currentDot, { backgroundColor: colors.primary }];
  const otherDotStyle = [styles.otherDot, { backgroundColor: colors.onSurface }];

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {stepIndex > 0 && (
          <IconButton label="Back" icon={arrowLeftIcon} onPress={() => navigation.goBack()} />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${STEP_NAMES.length}`}
        style={styles.dots}
      >
        {STEP_NAMES.map((name) => (
          <View key={name} style={[styles.dot, name === step ? currentDotStyle : otherDotStyle]} />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 8 },
  side: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  dots: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { height: 8, borderRadius: RADIUS.pill },
  currentDot: { width: 24 },
  otherDot: { width: 8, opacity: 0.2 },
});
