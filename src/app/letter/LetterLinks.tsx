import emailMultipleIcon from "@iconify-icons/mdi/email-multiple-outline";
import featherIcon from "@iconify-icons/mdi/feather";
import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { PlusPreview } from "@/src/app/journey/PlusPreview";
import type { RootStackParamList } from "@/src/app/navigation/routes";
import { ListCard } from "@/src/components/Card";
import { ListRow } from "@/src/components/ListRow";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { selectLetters } from "@/src/store/letters/selectors";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";

export function LetterLinks(): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const isPlus = useAppSelector(selectIsPlus);
  const hasEarlierLetters = useAppSelector((state) => selectLetters(state).length > 1);

  return (
    <>
      {!isPlus && (
        <PlusPreview
          title="The full letter"
          description="Your best pattern, calmest hour and how the week compared, with Plus"
          icon={featherIcon}
          actionLabel="Get the full letter"
        >
          <Text variant="letter">
            So far my pick is Long exhale, which left you softer 9 of 11 times. The hour from ten in
            the morning has suited you so far, with 4 of 5 softer. That was four more visits than
            the week before, and I noticed.
          </Text>
        </PlusPreview>
      )}
      {hasEarlierLetters && (
        <ListCard>
          <ListRow
            title="Earlier letters"
            icon={emailMultipleIcon}
            hasPlusBadge={!isPlus}
            onPress={() => navigation.navigate("Letters", undefined, { pop: true })}
          />
        </ListCard>
      )}
    </>
  );
}
