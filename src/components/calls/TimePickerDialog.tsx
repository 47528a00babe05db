import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Dialog } from "@/src/components/Dialog";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { selectFormatters } from "@/src/store/selectors/common";

import { ChoiceChip } from "./ChoiceChip";

const COLUMN_COUNT = 6;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

function padNumber(value: number): string {
  return `${value}`.padStart(2, "0");
}

interface ChoiceGridProps {
  title: string;
  values: number[];
  selectedValue: number;
  getText: (value: number) => string;
  getLabel: (value: number) => string;
  onSelect: (value: number) => void;
}

function ChoiceGrid(props: ChoiceGridProps): ReactNode {
  const { title, values, selectedValue, getText, getLabel, onSelect } = props;
  return (
    <View>
      <Text variant="captionBold" color="onSurfaceVariant">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {values.map((value) => (
          <View key={value} style={styles.cell}>
            <ChoiceChip
              role="radio"
              label={getLabel(value)}
              text={getText(value)}
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

interface TimePickerDialogProps {
  title: string;
  initialMinuteOfDay: number;
  onConfirm: (minuteOfDay: number) => void;
  onDismiss: () => void;
}

/** Picks a time in steps of five minutes, on the device's 12-hour or 24-hour clock. */
export function TimePickerDialog(props: TimePickerDialogProps): ReactNode {
  const { title, initialMinuteOfDay, onConfirm, onDismiss } = props;
  const [hour, setHour] = useState(Math.floor(initialMinuteOfDay / 60));
  const [minute, setMinute] = useState(initialMinuteOfDay % 60);
  const { formatMinuteOfDay } = useAppSelector(selectFormatters);
  const uses24HourClock = useAppSelector((state) => state.environment.uses24HourClock);
  const minuteOfDay = hour * 60 + minute;
  const hourGroups = uses24HourClock
    ? { Hour: HOURS }
    : { AM: HOURS.slice(0, 12), PM: HOURS.slice(12) };

  return (
    <Dialog
      title={title}
      confirm={{
        label: `Set to ${formatMinuteOfDay(minuteOfDay)}`,
        onPress: () => onConfirm(minuteOfDay),
      }}
      onDismiss={onDismiss}
    >
      {Object.entries(hourGroups).map(([groupTitle, hours]) => (
        <ChoiceGrid
          key={groupTitle}
          title={groupTitle}
          values={hours}
          selectedValue={hour}
          getText={(value) => (uses24HourClock ? padNumber(value) : `${value % 12 || 12}`)}
          getLabel={(value) => formatMinuteOfDay(value * 60)}
          onSelect={setHour}
        />
      ))}
      <ChoiceGrid
        title="Minute"
        values={MINUTES}
        selectedValue={minute}
        getText={padNumber}
        getLabel={(value) => `${padNumber(value)} minutes past`}
        onSelect={setMinute}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -8, marginTop: 4 },
  // Rounded down, so that six cells never exceed the row.
  cell: { flexDirection: "row", width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%` },
});
