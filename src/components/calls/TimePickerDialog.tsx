import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Dialog } from "@/src/components/Dialog";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { selectFormatters } from "@/src/store/selectors/common";
import { SMALL_GAP } from "@/src/ui/styles/layout";

import { ClockDial } from "./ClockDial";
import { TimeSegment } from "./TimeSegment";

const DIAL_INDEXES = Array.from({ length: 12 }, (_, index) => index);
const MINUTE_STEP = 5;

/** A 24-hour clock has halves too, because two rings of 48-point targets do not fit a phone. */
const HALF_DAYS = [
  { firstHour: 0, text12: "AM", text24: "0–11" },
  { firstHour: 12, text12: "PM", text24: "12–23" },
];

function padNumber(value: number): string {
  return `${value}`.padStart(2, "0");
}

interface TimePickerDialogProps {
  title: string;
  initialMinuteOfDay: number;
  onConfirm: (minuteOfDay: number) => void;
  onDismiss: () => void;
}

/** Picks the hour and then the minute on a dial, on the device's 12-hour or 24-hour clock. */
export function TimePickerDialog(props: TimePickerDialogProps): ReactNode {
  const { title, initialMinuteOfDay, onConfirm, onDismiss } = props;
  const [hour, setHour] = useState(Math.floor(initialMinuteOfDay / 60));
  const [minute, setMinute] = useState(initialMinuteOfDay % 60);
  const [isEditingHour, setIsEditingHour] = useState(true);
  const { formatMinuteOfDay } = useAppSelector(selectFormatters);
  const uses24HourClock = useAppSelector((state) => state.environment.uses24HourClock);
  const minuteOfDay = hour * 60 + minute;
  const firstDialHour = hour < 12 ? 0 : 12;

  function formatHour(value: number): string {
    return uses24HourClock ? padNumber(value) : `${value % 12 || 12}`;
  }

  const hourDial = {
    label: "Hour",
    options: DIAL_INDEXES.map((index) => ({
      text: formatHour(firstDialHour + index),
      label: formatMinuteOfDay((firstDialHour + index) * 60),
    })),
    selectedIndex: hour % 12,
    onSelect(index: number) {
      setHour(firstDialHour + index);
      setIsEditingHour(false);
    },
  };
  const minuteDial = {
    label: "Minute",
    options: DIAL_INDEXES.map((index) => ({
      text: padNumber(index * MINUTE_STEP),
      label: `${index * MINUTE_STEP} minutes past`,
    })),
    selectedIndex: minute / MINUTE_STEP,
    onSelect: (index: number) => setMinute(index * MINUTE_STEP),
  };

  return (
    <Dialog
      title={title}
      confirm={{
        label: `Set to ${formatMinuteOfDay(minuteOfDay)}`,
        onPress: () => onConfirm(minuteOfDay),
      }}
      onDismiss={onDismiss}
    >
      <View style={styles.header}>
        <View role="radiogroup" aria-label="Part to change" style={[styles.group, styles.time]}>
          <TimeSegment
            label={`Hour, ${formatHour(hour)}`}
            text={formatHour(hour)}
            variant="title"
            isSelected={isEditingHour}
            onPress={() => setIsEditingHour(true)}
          />
          <Text aria-hidden variant="title" style={styles.colon}>
            :
          </Text>
          <TimeSegment
            label={`Minute, ${padNumber(minute)}`}
            text={padNumber(minute)}
            variant="title"
            isSelected={!isEditingHour}
            onPress={() => setIsEditingHour(false)}
          />
        </View>
        <View role="radiogroup" aria-label="Half of the day" style={styles.group}>
          {HALF_DAYS.map(({ firstHour, text12, text24 }) => (
            <TimeSegment
              key={firstHour}
              label={uses24HourClock ? `Hours ${text24}` : text12}
              text={uses24HourClock ? text24 : text12}
              variant="smallBold"
              isSelected={firstHour === firstDialHour}
              onPress={() => setHour(firstHour + (hour % 12))}
            />
          ))}
        </View>
      </View>
      <ClockDial {...(isEditingHour ? hourDial : minuteDial)} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP },
  group: { flex: 4, flexDirection: "row", gap: 4 },
  time: { flex: 5, minHeight: 60 },
  colon: { alignSelf: "center" },
});
