import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { selectFormatters } from "@/src/store/selectors/common";
import { GAP, RADIUS } from "@/src/ui/styles/layout";

import { TimePickerDialog } from "./TimePickerDialog";

interface TimeButtonProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeButton({ label, minuteOfDay, onChange }: TimeButtonProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const backgroundColor = useColors().surfaceVariant;
  const time = useAppSelector(selectFormatters).formatMinuteOfDay(minuteOfDay);

  return (
    <>
      <Touchable
        label={`${label}, ${time}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, { backgroundColor }]}
      >
        <Text variant="bodyBold">{time}</Text>
      </Touchable>
      {isPickerOpen && (
        <TimePickerDialog
          title={label}
          initialMinuteOfDay={minuteOfDay}
          onConfirm={(chosenMinuteOfDay) => {
            setIsPickerOpen(false);
            onChange(chosenMinuteOfDay);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", paddingHorizontal: GAP, borderRadius: RADIUS.chip },
});
