import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListCard } from "@/src/components/Card";
import { SwitchRow } from "@/src/components/SwitchRow";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { selectSlotRules } from "@/src/store/calls/selectors";
import { selectCallSettings, selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { callSettingsChanged } from "@/src/store/slices/callSettingsSlice";

export function AdaptiveTimingCard(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPlus = useAppSelector(selectIsPlus);
  const { adaptive } = useAppSelector(selectCallSettings);
  const hasAnswers = useAppSelector((state) => selectSlotRules(state).answerMinutes.length > 0);

  return (
    <ListCard>
      <SwitchRow
        title="Adaptive timing"
        hasPlusBadge
        description={
          adaptive && !hasAnswers
            ? "Calls start to drift the day after you answer one."
            : "Calls drift toward the times you answer."
        }
        isOn={adaptive}
        onChange={(isOn) =>
          isPlus
            ? dispatch(callSettingsChanged({ adaptive: isOn }))
            : navigation.navigate("Paywall")
        }
      />
    </ListCard>
  );
}
