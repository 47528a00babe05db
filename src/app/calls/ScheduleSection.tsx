import { type ReactNode, useState } from "react";

import { Button } from "@/src/components/Button";
import { ScheduleEditor } from "@/src/components/calls/ScheduleEditor";
import { ScheduleSummary } from "@/src/components/calls/ScheduleSummary";
import { Section } from "@/src/components/Section";
import { Text } from "@/src/components/Text";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { getScheduleError } from "@/src/lib/calls/schedule";
import type { Schedule } from "@/src/lib/records/callSettings";
import { callSettingsChanged } from "@/src/store/slices/callSettingsSlice";

/** Saves each valid edit at once. An invalid one stays on screen, and calls keep the saved schedule. */
export function ScheduleSection(): ReactNode {
  const dispatch = useAppDispatch();
  const savedSchedule = useAppSelector((state) => state.callSettings);
  const [invalidSchedule, setInvalidSchedule] = useState<Schedule | null>(null);
  const schedule = invalidSchedule ?? savedSchedule;

  function handleChange({ startMinute, endMinute, perDay, weekdays }: Schedule): void {
    const newSchedule = { startMinute, endMinute, perDay, weekdays };
    const isValid = getScheduleError(newSchedule) === null;
    setInvalidSchedule(isValid ? null : newSchedule);
    if (isValid) dispatch(callSettingsChanged(newSchedule));
  }

  return (
    <Section title="Schedule">
      <ScheduleEditor schedule={schedule} onChange={handleChange} />
      <ScheduleSummary schedule={schedule} />
      {invalidSchedule && (
        <>
          <Text variant="small" color="onSurfaceVariant" isCentered>
            Until this fits, calls keep your last schedule.
          </Text>
          <Button label="Undo change" variant="text" onPress={() => setInvalidSchedule(null)} />
        </>
      )}
    </Section>
  );
}
