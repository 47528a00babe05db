import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useRef } from "react";
import { useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";

import { Button } from "@/src/components/Button";
import { NameField } from "@/src/components/NameField";
import { useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";

import { StepLayout } from "./StepLayout";
import type { OnboardingValues, StepProps } from "./steps";
import { StepTitle } from "./StepTitle";

export function NameStep({ navigation }: StepProps): ReactNode {
  const rootNavigation = useNavigation();
  const { api } = useServices();
  const { control, handleSubmit } = useFormContext<OnboardingValues>();
  const hasLinkedCat = useAppSelector((state) => state.cat !== null);
  const wasSkipped = useRef(false);

  // A linked cat has a name already. The step is skipped once, so that Back can return to it.
  useFocusEffect(
    useCallback(() => {
      if (!hasLinkedCat || wasSkipped.current) return;
      wasSkipped.current = true;
      navigation.navigate("Hours");
    }, [hasLinkedCat, navigation]),
  );

  const submitName = handleSubmit(() => {
    Keyboard.dismiss();
    navigation.navigate("Hours");
  });

  return (
    <StepLayout
      step="Name"
      eyes="open"
      primaryAction={<Button label="Continue" onPress={submitName} />}
      secondaryAction={
        api.isConfigured &&
        !hasLinkedCat && (
          <Button
            label="I already have a cat"
            variant="text"
            onPress={() => rootNavigation.navigate("LinkDevice")}
          />
        )
      }
      footnote="No account. No ads."
    >
      <StepTitle
        title="Someone moved in"
        description="A few times a day, this cat will call you over for three slow breaths. What's their name?"
      />
      <NameField
        control={control}
        name="catName"
        label="Cat's name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
    </StepLayout>
  );
}
