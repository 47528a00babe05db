import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/src/components/Text";
import { TONES } from "@/src/components/tones";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { RADIUS } from "@/src/ui/styles/layout";

interface TimeSegmentProps {
  /** The accessible name. */
  label: string;
  text: string;
  variant: "title" | "smallBold";
  isSelected: boolean;
  onPress: () => void;
}

/** One part of the time above the dial: the hour, the minute or a half of the day. */
export function TimeSegment(props: TimeSegmentProps): ReactNode {
  const { label, text, variant, isSelected, onPress } = props;
  const colors = useColors();
  const { background, content } = TONES[isSelected ? "primary" : "neutral"];
  const borderColor = colors[isSelected ? "primary" : background];

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, { backgroundColor: colors[background], borderColor }]}
    >
      <Text variant={variant} color={content} maxFontSizeMultiplier={1.3} isCentered>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, justifyContent: "center", borderWidth: 2, borderRadius: RADIUS.chip },
});
