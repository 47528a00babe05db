import paletteIcon from "@iconify-icons/mdi/palette-outline";
import wavesIcon from "@iconify-icons/mdi/waves";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { PlusBadge } from "@/src/components/Badge";
import { ListCard } from "@/src/components/Card";
import { ListRow } from "@/src/components/ListRow";
import { useAppSelector } from "@/src/hooks/store";
import { selectIsPlus, selectPattern } from "@/src/store/selectors/effectiveSettings";

export function CatSettingsCard(): ReactNode {
  const navigation = useNavigation();
  const isPlus = useAppSelector(selectIsPlus);
  const patternName = useAppSelector((state) => selectPattern(state).name);
  const hasPurr = useAppSelector((state) => state.cat?.purrAfterBreath);

  return (
    <ListCard>
      <ListRow
        icon={paletteIcon}
        title="Customize"
        trailing={isPlus ? undefined : <PlusBadge />}
        onPress={() => navigation.navigate("Customize")}
      />
      <ListRow
        icon={wavesIcon}
        title="Breathing"
        description={hasPurr ? `${patternName}, purr after each breath` : patternName}
        onPress={() => navigation.navigate("Breathing")}
      />
    </ListCard>
  );
}
