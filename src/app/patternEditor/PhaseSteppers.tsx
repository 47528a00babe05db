import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";

import { ListCard } from "@/src/components/Card";
import { StepperRow } from "@/src/components/StepperRow";
import { Text } from "@/src/components/Text";
import { MAX_PHASE_SECONDS, MIN_BREATH_SECONDS } from "@/src/constants/limits";
import type { PatternValues } from "@/src/store/patterns/thunks";

const PHASES = [
  { name: "inhale", label: "Breathe in", minimum: MIN_BREATH_SECONDS },
  { name: "hold", label: "Hold", minimum: 0 },
  { name: "exhale", label: "Breathe out", minimum: MIN_BREATH_SECONDS },
  { name: "hold2", label: "Rest", minimum: 0 },
] as const;

export function PhaseSteppers({ control }: { control: Control<PatternValues> }): ReactNode {
  return (
    <>
      <ListCard>
        {PHASES.map(({ name, label, minimum }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <StepperRow
                label={label}
                value={value}
                minimum={minimum}
                maximum={MAX_PHASE_SECONDS}
                unit="s"
                onChange={onChange}
              />
            )}
          />
        ))}
      </ListCard>
      <Text variant="small" color="onSurfaceVariant">
        In and out last {MIN_BREATH_SECONDS} to {MAX_PHASE_SECONDS} seconds. Hold and rest last up
        to {MAX_PHASE_SECONDS}, or set them to 0 to skip them.
      </Text>
    </>
  );
}
