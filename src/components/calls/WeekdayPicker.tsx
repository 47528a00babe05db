import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { WEEKDAYS } from "@/src/lib/calls/schedule";
import { GAP, RADIUS } from "@/src/ui/styles/layout";

/** On a narrower screen, seven targets in a row would each be under 44 points wide. */
const MIN_SINGLE_ROW_WIDTH = 360;

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const colors = useColors();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;

  function toggleWeekday(index: number): void {
    const otherWeekdays = weekdays.filter((weekday) => weekday !== index);
    onChange(weekdays.includes(index) ? otherWeekdays : [...otherWeekdays, index].sort());
  }

  return (
    <View
      role="group"
      aria-label="Days with calls"
      style={[styles.days, isSingleRow ? styles.singleRow : styles.twoRows]}
    >
      {WEEKDAYS.map(({ index, name }) => {
        const isSelected = weekdays.includes(index);
        const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
        return (
          <Touchable
            key={index}
            role="checkbox"
            label={name}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(index)}
            style={[styles.target, isSingleRow ? styles.seventh : styles.fifth]}
          >
            <View style={[styles.circle, { backgroundColor }]}>
              <Text
                variant="bodyBold"
                color={isSelected ? "onPrimary" : "onSurfaceVariant"}
                maxFontSizeMultiplier={1.4}
              >
                {name.charAt(0)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", paddingVertical: GAP },
  // The margin gives seven targets 48 points each on a 390-point phone.
  singleRow: { marginHorizontal: -11 },
  twoRows: { flexWrap: "wrap", justifyContent: "center" },
  target: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  seventh: { flex: 1, minWidth: 0 },
  // Monday to Friday fill the first row. Rounded down, so that five never exceed it.
  fifth: { width: "19.9%" },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: "88%",
    maxWidth: 42,
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
  },
});
