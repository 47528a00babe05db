import { DEFAULT_APPEARANCE } from "@/src/constants/appearance";
import type { CallSettings } from "@/src/lib/records/callSettings";
import type { Cat } from "@/src/lib/records/cat";
import { getNextUpdatedAt } from "@/src/lib/records/mergeRecords";
import { normalizeName } from "@/src/lib/records/name";
import { statisticsEventOccurred } from "@/src/store/actions";
import { callSettingsChanged } from "@/src/store/slices/callSettingsSlice";
import { catSaved } from "@/src/store/slices/catSlice";
import { onboardingCompleted } from "@/src/store/slices/installSlice";
import type { AppThunk } from "@/src/store/types";

type CatChanges = Partial<Omit<Cat, "id" | "createdAt" | "updatedAt">>;

export function updateCat(changes: CatChanges): AppThunk {
  return (dispatch, getState, { services: { clock } }) => {
    const { cat } = getState();
    if (!cat) return;
    const name = normalizeName(changes.name ?? cat.name);
    const updatedAt = getNextUpdatedAt(cat, clock.getTime());
    dispatch(catSaved({ ...cat, ...changes, name, updatedAt }));
  };
}

function nameCat(input: string): AppThunk {
  return (dispatch, getState, { services: { clock, createId } }) => {
    const name = normalizeName(input);
    const { cat } = getState();
    if (cat) {
      // The cat came from a linked device.
      if (cat.name !== name) dispatch(updateCat({ name }));
      return;
    }
    const now = clock.getTime();
    const timestamps = { createdAt: now, updatedAt: now };
    dispatch(
      catSaved({
        id: createId(),
        name,
        ...DEFAULT_APPEARANCE,
        purrAfterBreath: false,
        ...timestamps,
      }),
    );
  };
}

export function completeOnboarding(catName: string, schedule: Partial<CallSettings>): AppThunk {
  return (dispatch, getState, { services: { createId } }) => {
    if (getState().install) return;
    dispatch(nameCat(catName));
    dispatch(callSettingsChanged(schedule));
    dispatch(onboardingCompleted({ id: createId() }));
    dispatch(statisticsEventOccurred("onboardingCompleted"));
  };
}
