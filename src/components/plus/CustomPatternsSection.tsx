import pencilIcon from "@iconify-icons/mdi/pencil-outline";
import plusIcon from "@iconify-icons/mdi/plus";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListCard } from "@/src/components/Card";
import { IconButton } from "@/src/components/IconButton";
import { ListRow } from "@/src/components/ListRow";
import { RadioRow } from "@/src/components/RadioRow";
import { Section } from "@/src/components/Section";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { describeDurations } from "@/src/lib/breathing/describeDurations";
import type { Pattern } from "@/src/lib/records/pattern";
import { selectCustomPatterns } from "@/src/store/patterns/selectors";
import { selectIsPlus, selectPattern } from "@/src/store/selectors/effectiveSettings";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";

function CustomPatternRow({ pattern }: { pattern: Pattern }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPlus = useAppSelector(selectIsPlus);
  const isSelected = useAppSelector((state) => selectPattern(state).id === pattern.id);
  const durations = useAppSelector((state) =>
    isPlus ? selectPattern(state, pattern.id) : pattern,
  );

  function handleSelect(): void {
    if (isPlus) dispatch(preferencesChanged({ patternId: pattern.id }));
    else navigation.navigate("Paywall");
  }

  return (
    <RadioRow
      title={pattern.name}
      description={describeDurations(durations)}
      hasPlusBadge={!isPlus}
      isSelected={isSelected}
      onPress={handleSelect}
      action={
        <IconButton
          label={`Edit ${pattern.name}`}
          icon={pencilIcon}
          background="surfaceVariant"
          onPress={() => navigation.navigate("PatternEditor", { patternId: pattern.id })}
        />
      }
    />
  );
}

export function CustomPatternsSection(): ReactNode {
  const navigation = useNavigation();
  const isPlus = useAppSelector(selectIsPlus);
  const patterns = useAppSelector(selectCustomPatterns);

  return (
    <Section title="Your own patterns">
      <ListCard>
        {patterns.map((pattern) => (
          <CustomPatternRow key={pattern.id} pattern={pattern} />
        ))}
        <ListRow
          icon={plusIcon}
          title="New pattern"
          description={patterns.length === 0 ? "Shape each part of the breath" : undefined}
          hasPlusBadge={!isPlus}
          onPress={() => navigation.navigate("PatternEditor")}
        />
      </ListCard>
    </Section>
  );
}
