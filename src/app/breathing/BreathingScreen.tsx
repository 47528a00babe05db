import pawIcon from "@iconify-icons/mdi/paw";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListCard } from "@/src/components/Card";
import { Columns } from "@/src/components/Columns";
import { CustomPatternsSection } from "@/src/components/plus/CustomPatternsSection";
import { PaceTuningSection } from "@/src/components/plus/PaceTuningSection";
import { RadioRow } from "@/src/components/RadioRow";
import { Screen } from "@/src/components/Screen";
import { SwitchRow } from "@/src/components/SwitchRow";
import { Text } from "@/src/components/Text";
import { BUILT_IN_PATTERNS } from "@/src/constants/patterns";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { describeDurations } from "@/src/lib/breathing/describeDurations";
import { updateCat } from "@/src/store/cat/thunks";
import { selectCatName } from "@/src/store/selectors/common";
import { selectPattern } from "@/src/store/selectors/effectiveSettings";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";

import { PacePreview } from "./PacePreview";

function PatternRow({ patternId }: { patternId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const pattern = useAppSelector((state) => selectPattern(state, patternId));
  const isSelected = useAppSelector((state) => selectPattern(state).id === patternId);
  return (
    <RadioRow
      title={pattern.name}
      description={describeDurations(pattern)}
      isSelected={isSelected}
      onPress={() => dispatch(preferencesChanged({ patternId }))}
    />
  );
}

export default function BreathingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const pattern = useAppSelector((state) => selectPattern(state));
  const catName = useAppSelector(selectCatName);
  const hasPurr = useAppSelector((state) => state.cat?.purrAfterBreath ?? false);

  return (
    <Screen title="Breathing" onBack={navigation.goBack} hasColumns>
      <Columns
        first={
          <>
            <PacePreview durations={pattern} />
            <ListCard role="radiogroup" aria-label="Pattern">
              {BUILT_IN_PATTERNS.map(({ id }) => (
                <PatternRow key={id} patternId={id} />
              ))}
            </ListCard>
            <Text variant="small" color="onSurfaceVariant">
              Counts are in seconds. Calls, three breaths and Wind down use this pattern.
            </Text>
            <ListCard>
              <SwitchRow
                icon={pawIcon}
                title="Purr after each breath"
                description={`${catName} purrs as you breathe out`}
                isOn={hasPurr}
                onChange={(purrAfterBreath) => dispatch(updateCat({ purrAfterBreath }))}
              />
            </ListCard>
          </>
        }
        second={
          <>
            <CustomPatternsSection />
            <PaceTuningSection />
          </>
        }
      />
    </Screen>
  );
}
