import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Badge } from "@/src/components/Badge";
import { Button } from "@/src/components/Button";
import { ListCard } from "@/src/components/Card";
import { ListRow } from "@/src/components/ListRow";
import { Screen } from "@/src/components/Screen";
import { useAppSelector } from "@/src/hooks/store";
import { useWeekFormat } from "@/src/hooks/useWeekFormat";
import { parseWeekStart } from "@/src/lib/journey/calendar";
import { getFirstSentence } from "@/src/lib/letters/wording";
import type { Letter } from "@/src/lib/records/letter";
import { selectHasUnreadLetter, selectLetters } from "@/src/store/letters/selectors";
import { selectCatName } from "@/src/store/selectors/common";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";

import { FirstLetterMessage } from "./FirstLetterMessage";

const PAGE_LENGTH = 52;

export default function LettersScreen(): ReactNode {
  const navigation = useNavigation();
  const letters = useAppSelector(selectLetters);
  const catName = useAppSelector(selectCatName);
  const isPlus = useAppSelector(selectIsPlus);
  const hasUnreadLetter = useAppSelector(selectHasUnreadLetter);
  const formatWeek = useWeekFormat();
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);

  function renderRow({ weekStart, text }: Letter, index: number): ReactNode {
    const isLatest = index === 0;
    const title = `Week of ${formatWeek(parseWeekStart(weekStart))}`;
    if (!isPlus && !isLatest) {
      return (
        <ListRow
          key={weekStart}
          title={title}
          description="Kept for you, and readable with Plus"
          hasPlusBadge
          onPress={() => navigation.navigate("Paywall")}
        />
      );
    }
    return (
      <ListRow
        key={weekStart}
        title={title}
        description={getFirstSentence(text)}
        badge={isLatest && hasUnreadLetter && <Badge label="New" tone="secondary" />}
        onPress={() => navigation.navigate("Letter", { weekStart })}
      />
    );
  }

  return (
    <Screen title={`Letters from ${catName}`} onBack={navigation.goBack}>
      {letters.length === 0 ? (
        <FirstLetterMessage />
      ) : (
        <ListCard>{letters.slice(0, visibleCount).map(renderRow)}</ListCard>
      )}
      {letters.length > visibleCount && (
        <Button
          label="Show older letters"
          variant="tonal"
          onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)}
        />
      )}
    </Screen>
  );
}
