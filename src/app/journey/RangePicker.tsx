import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/Text";
import { TONES } from "@/src/components/tones";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import type { JourneyRange } from "@/src/lib/journey/summarizeFeelings";
import { RADIUS } from "@/src/ui/styles/layout";

const OPTIONS = [
  { value: "lastSevenDays", label: "7 days" },
  { value: "allWeeks", label: "All weeks" },
] as const;

interface RangePickerProps {
  range: JourneyRange;
  onChange: (range: JourneyRange) => void;
}

export function RangePicker({ range, onChange }: RangePickerProps): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Period" style={styles.group}>
      {OPTIONS.map(({ value, label }) => {
        const isSelected = value === range;
        const { background, content } = TONES[isSelected ? "primary" : "neutral"];
        const borderColor = colors[isSelected ? "primary" : background];
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.option}
          >
            <View style={[styles.pill, { backgroundColor: colors[background], borderColor }]}>
              <Text variant="captionBold" color={content}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginVertical: -6 },
  option: { justifyContent: "center", borderRadius: RADIUS.pill },
  pill: { paddingHorizontal: 11, paddingVertical: 7, borderWidth: 1, borderRadius: RADIUS.pill },
});
