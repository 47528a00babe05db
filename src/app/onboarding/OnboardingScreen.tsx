import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useEffect } from "react";
import { FormProvider, useForm } from "react-hook-form";

import { renderStackScreen } from "@/src/app/navigation/screenLayouts";
import { useAppSelector } from "@/src/hooks/store";
import { DEFAULT_SCHEDULE } from "@/src/lib/records/callSettings";

import { HoursStep } from "./HoursStep";
import { NameStep } from "./NameStep";
import { PermissionStep } from "./PermissionStep";
import type { OnboardingValues, StepParamList } from "./steps";
import { useStepMetrics } from "./useStepMetrics";

const Stack = createNativeStackNavigator<StepParamList>();

/** The form is above the stack of steps, so going back by any means keeps its values. */
export function OnboardingScreen(): ReactNode {
  const form = useForm<OnboardingValues>({
    defaultValues: { catName: "", schedule: DEFAULT_SCHEDULE },
  });
  const { isSideBySide } = useStepMetrics();
  const { setValue } = form;
  // Before onboarding is complete, the store has a cat only if a linked device supplied it.
  const linkedCatName = useAppSelector((state) => state.cat?.name);

  useEffect(() => {
    if (linkedCatName !== undefined) setValue("catName", linkedCatName, { shouldValidate: true });
  }, [linkedCatName, setValue]);

  return (
    <FormProvider {...form}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isSideBySide ? "fade" : "default" }}
        screenLayout={renderStackScreen}
      >
        <Stack.Screen name="Name" component={NameStep} />
        <Stack.Screen name="Hours" component={HoursStep} />
        <Stack.Screen name="Permission" component={PermissionStep} />
      </Stack.Navigator>
    </FormProvider>
  );
}
