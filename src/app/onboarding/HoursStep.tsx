import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { Button } from "@/src/components/Button";
import { ScheduleEditor } from "@/src/components/calls/ScheduleEditor";
import { ScheduleSummary } from "@/src/components/calls/ScheduleSummary";
import { getScheduleError } from "@/src/lib/calls/schedule";

import { StepLayout } from "./StepLayout";
import type { OnboardingValues, StepProps } from "./steps";
import { StepTitle } from "./StepTitle";
import { useCatName } from "./useCatName";

export function HoursStep({ navigation }: StepProps): ReactNode {
  const catName = useCatName();
  const {
    field: { value: schedule, onChange },
  } = useController<OnboardingValues, "schedule">({ name: "schedule" });

  return (
    <StepLayout
      step="Hours"
      eyes="open"
      primaryAction={
        <Button
          label="Continue"
          isDisabled={getScheduleError(schedule) !== null}
          onPress={() => navigation.navigate("Permission")}
        />
      }
    >
      <StepTitle title={`When may ${catName} call?`} description="You can change this any time." />
      <ScheduleEditor schedule={schedule} onChange={onChange} />
      <ScheduleSummary schedule={schedule} />
    </StepLayout>
  );
}
