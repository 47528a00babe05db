import { type ReactNode, useState } from "react";
import { useFormContext } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/src/components/Button";
import { PreviewButton } from "@/src/components/PreviewButton";
import { SwitchRow } from "@/src/components/SwitchRow";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { requestCallPermission } from "@/src/store/calls/permission";
import { completeOnboarding } from "@/src/store/cat/thunks";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";

import { SampleCall } from "./SampleCall";
import { StepLayout } from "./StepLayout";
import type { OnboardingValues } from "./steps";
import { StepTitle } from "./StepTitle";
import { useCatName } from "./useCatName";
import { useStepMetrics } from "./useStepMetrics";

export function PermissionStep(): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { getValues } = useFormContext<OnboardingValues>();
  const { isCompact, isShort } = useStepMetrics();
  const catName = useCatName();
  const isAnalyticsOn = useAppSelector((state) => state.preferences.analytics);
  const [isRequesting, setIsRequesting] = useState(false);

  const detail =
    device.kind === "desktop"
      ? "On a computer, calls use the system sound."
      : "Only the calls you chose, nothing else.";

  function finishOnboarding(): void {
    dispatch(completeOnboarding(catName, getValues("schedule")));
  }

  async function requestPermission(): Promise<void> {
    setIsRequesting(true);
    await dispatch(requestCallPermission());
    finishOnboarding();
  }

  return (
    <StepLayout
      step="Permission"
      eyes="closed"
      primaryAction={
        <Button
          label={isShort ? "Allow calls" : `Let ${catName} call`}
          isBusy={isRequesting}
          onPress={requestPermission}
        />
      }
      secondaryAction={<Button label="Not now" variant="text" onPress={finishOnboarding} />}
      footnote="Not a medical device. Stop if you feel unwell."
    >
      {!isCompact && <SampleCall catName={catName} />}
      <StepTitle
        title="A purr, not a ping"
        description={`Allow notifications so that ${catName} can call. ${detail}`}
      />
      <View>
        <PreviewButton sound="sleepyPurr" label="Hear the sleepy purr" />
        <SwitchRow
          title="Anonymous statistics"
          description="Counts only, never names or feelings."
          isOn={isAnalyticsOn}
          onChange={(analytics) => dispatch(preferencesChanged({ analytics }))}
        />
      </View>
    </StepLayout>
  );
}
