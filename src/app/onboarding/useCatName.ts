import { useWatch } from "react-hook-form";

import { normalizeName } from "@/src/lib/records/name";

import type { OnboardingValues } from "./steps";

/** The name from the first step, as it will be stored. */
export function useCatName(): string {
  return normalizeName(useWatch<OnboardingValues, "catName">({ name: "catName" }));
}
