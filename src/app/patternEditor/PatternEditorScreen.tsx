import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { RootStackParamList } from "@/src/app/navigation/routes";
import { PlusBadge } from "@/src/components/Badge";
import { Button } from "@/src/components/Button";
import { Columns } from "@/src/components/Columns";
import { NameField } from "@/src/components/NameField";
import { Screen } from "@/src/components/Screen";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useIsLargeWindow } from "@/src/hooks/useIsLargeWindow";
import { type PatternValues, savePattern } from "@/src/store/patterns/thunks";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { startPatternTrial } from "@/src/store/session/startSession";

import { CurveCard } from "./CurveCard";
import { DeletePatternButton } from "./DeletePatternButton";
import { PhaseSteppers } from "./PhaseSteppers";
import { useDiscardGuard } from "./useDiscardGuard";

const NEW_PATTERN: PatternValues = { name: "", inhale: 4, hold: 2, exhale: 6, hold2: 0 };

function pickValues({ name, inhale, hold, exhale, hold2 }: PatternValues): PatternValues {
  return { name, inhale, hold, exhale, hold2 };
}

export default function PatternEditorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const patternId = useRoute<RouteProp<RootStackParamList, "PatternEditor">>().params?.patternId;
  const pattern = useAppSelector((state) => state.patterns.find(({ id }) => id === patternId));
  const isPlus = useAppSelector(selectIsPlus);
  const isLargeWindow = useIsLargeWindow();

  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: pickValues(pattern ?? NEW_PATTERN),
  });
  const [inhale, hold, exhale, hold2] = useWatch({
    control,
    name: ["inhale", "hold", "exhale", "hold2"],
  });
  const durations = { inhale, hold, exhale, hold2 };
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);

  function saveValues(values: PatternValues): void {
    const result = dispatch(savePattern(values, patternId));
    if (result === "saved") closeScreen();
    else if (result === "requiresPlus") navigation.navigate("Paywall");
    else setError("name", { message: "Another pattern has this name." }, { shouldFocus: true });
  }

  const saveButton = (
    <Button label={isPlus ? "Save pattern" : "Save with Plus"} onPress={handleSubmit(saveValues)} />
  );

  return (
    <Screen
      title="Your pattern"
      titleAccessory={
        pattern ? (
          <DeletePatternButton pattern={pattern} onDeleted={closeScreen} />
        ) : (
          !isPlus && <PlusBadge />
        )
      }
      onBack={navigation.goBack}
      footer={!isLargeWindow && saveButton}
      hasColumns
    >
      <Columns
        first={
          <CurveCard durations={durations} onTry={() => dispatch(startPatternTrial(durations))} />
        }
        second={
          <>
            <NameField control={control} name="name" label="Pattern name" />
            <PhaseSteppers control={control} />
            {isLargeWindow && saveButton}
          </>
        }
      />
      {discardDialog}
    </Screen>
  );
}
