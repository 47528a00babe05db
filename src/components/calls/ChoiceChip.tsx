import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { RADIUS } from "@/src/ui/styles/layout";

interface ChoiceChipProps {
  role: "checkbox" | "radio";
  /** The accessible name. */
  label: string;
  /** One or two characters. */
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A round option that shares the width of a row with its siblings. */
export function ChoiceChip({ role, label, text, isSelected, onPress }: ChoiceChipProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Text
          variant="bodyBold"
          color={isSelected ? "onPrimary" : "onSurfaceVariant"}
          maxFontSizeMultiplier={1.4}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 0,
    borderRadius: RADIUS.pill,
  },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: "88%",
    maxWidth: 42,
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
  },
});
