import type { ReactNode } from "react";

import { ListCard } from "@/src/components/Card";
import { SwitchRow } from "@/src/components/SwitchRow";
import { Text } from "@/src/components/Text";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { selectCatName } from "@/src/store/selectors/common";
import { selectIsPlus, selectWindDownSettings } from "@/src/store/selectors/effectiveSettings";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";

import { LengthCard } from "./LengthCard";
import { SoundPicker } from "./SoundPicker";

export function WindDownOptions(): ReactNode {
  const dispatch = useAppDispatch();
  const catName = useAppSelector(selectCatName);
  const isPlus = useAppSelector(selectIsPlus);
  const { hasPurr } = useAppSelector(selectWindDownSettings);

  return (
    <>
      <Text role="heading" variant="title">
        Wind down
      </Text>
      <LengthCard />
      <SoundPicker />
      <ListCard>
        <SwitchRow
          title={`${catName} purrs along`}
          description={
            isPlus ? "Fades out for a minute afterwards" : "With Plus, it fades out afterwards"
          }
          isOn={hasPurr}
          onChange={(windDownPurr) => dispatch(preferencesChanged({ windDownPurr }))}
        />
      </ListCard>
    </>
  );
}
