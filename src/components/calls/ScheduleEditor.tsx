import alertIcon from "@iconify-icons/mdi/alert-circle-outline";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListCard } from "@/src/components/Card";
import { Notice } from "@/src/components/Notice";
import { StepperRow } from "@/src/components/StepperRow";
import { Text } from "@/src/components/Text";
import { MAX_CALLS_PER_DAY, MIN_CALLS_PER_DAY } from "@/src/constants/limits";
import { getScheduleError } from "@/src/lib/calls/schedule";
import type { Schedule } from "@/src/lib/records/callSettings";
import { GAP, SMALL_GAP } from "@/src/ui/styles/layout";

import { TimeButton } from "./TimeButton";
import { WeekdayPicker } from "./WeekdayPicker";

interface ScheduleEditorProps {
  schedule: Schedule;
  /** Also receives invalid schedules: check them with `getScheduleError`. */
  onChange: (schedule: Schedule) => void;
}

export function ScheduleEditor({ schedule, onChange }: ScheduleEditorProps): ReactNode {
  const error = getScheduleError(schedule);

  return (
    <View style={styles.editor}>
      <ListCard>
        <View style={styles.hoursRow}>
          <Text variant="bodyBold">Hours</Text>
          <View style={styles.times}>
            <TimeButton
              label="Start time"
              minuteOfDay={schedule.startMinute}
              onChange={(startMinute) => onChange({ ...schedule, startMinute })}
            />
            <Text color="onSurfaceVariant">to</Text>
            <TimeButton
              label="End time"
              minuteOfDay={schedule.endMinute}
              onChange={(endMinute) => onChange({ ...schedule, endMinute })}
            />
          </View>
        </View>
        <StepperRow
          label="Calls a day"
          value={schedule.perDay}
          minimum={MIN_CALLS_PER_DAY}
          maximum={MAX_CALLS_PER_DAY}
          onChange={(perDay) => onChange({ ...schedule, perDay })}
        />
        <WeekdayPicker
          weekdays={schedule.weekdays}
          onChange={(weekdays) => onChange({ ...schedule, weekdays })}
        />
      </ListCard>
      {error !== null && <Notice icon={alertIcon} tone="error" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: GAP },
  hoursRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SMALL_GAP,
    paddingVertical: 10,
  },
  times: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    gap: 10,
    marginLeft: "auto",
  },
});
