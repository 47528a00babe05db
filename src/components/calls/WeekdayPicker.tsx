import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { WEEKDAYS } from "@/src/lib/calls/schedule";
import { GAP } from "@/src/ui/styles/layout";

import { ChoiceChip } from "./ChoiceChip";

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  function toggleWeekday(index: number): void {
    const otherWeekdays = weekdays.filter((weekday) => weekday !== index);
    onChange(weekdays.includes(index) ? otherWeekdays : [...otherWeekdays, index].sort());
  }

  return (
    <View role="group" aria-label="Days with calls" style={styles.row}>
      {WEEKDAYS.map(({ index, name }) => (
        <ChoiceChip
          key={index}
          role="checkbox"
          label={name}
          text={name.charAt(0)}
          isSelected={weekdays.includes(index)}
          onPress={() => toggleWeekday(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin gives seven targets 48 points each on a 390-point phone.
  row: { flexDirection: "row", marginHorizontal: -10, paddingVertical: GAP },
});
