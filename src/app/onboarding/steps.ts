import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Schedule } from "@/src/lib/records/callSettings";

export const STEP_NAMES = ["Name", "Hours", "Permission"] as const;

export type StepName = (typeof STEP_NAMES)[number];
export type StepParamList = Record<StepName, undefined>;
export type StepProps = NativeStackScreenProps<StepParamList>;

export interface OnboardingValues {
  catName: string;
  schedule: Schedule;
}
