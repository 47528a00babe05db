import chevronRightIcon from "@iconify-icons/mdi/chevron-right";
import emailOutlineIcon from "@iconify-icons/mdi/email-outline";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { useWeekFormat } from "@/src/hooks/useWeekFormat";
import { formatCount } from "@/src/lib/formatters";
import { parseWeekStart } from "@/src/lib/journey/calendar";
import { selectHasUnreadLetter, selectLetters } from "@/src/store/letters/selectors";
import { selectCatName } from "@/src/store/selectors/common";
import { CARD_PADDING, GAP, RADIUS } from "@/src/ui/styles/layout";

import { Badge } from "./Badge";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface LetterCardProps {
  /** `Letter` opens the latest letter, and `Letters` the list of all of them. */
  route?: "Letter" | "Letters";
}

export function LetterCard({ route = "Letter" }: LetterCardProps): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = useColors().tertiaryContainer;
  const catName = useAppSelector(selectCatName);
  const letters = useAppSelector(selectLetters);
  const isUnread = useAppSelector(selectHasUnreadLetter);
  const formatWeek = useWeekFormat();

  function getDescription(): string {
    if (!letters[0]) return "The first one comes on a Monday";
    if (route === "Letters") return formatCount(letters.length, "week");
    return `Week of ${formatWeek(parseWeekStart(letters[0].weekStart))}`;
  }

  const title = route === "Letters" ? `Letters from ${catName}` : `A letter from ${catName}`;
  const description = getDescription();

  return (
    <Touchable
      label={`${title}, ${description}${isUnread ? ", new" : ""}`}
      onPress={() => navigation.navigate(route)}
      style={[styles.card, { backgroundColor }]}
    >
      <Icon icon={emailOutlineIcon} size={26} color="onTertiaryContainer" />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyBold" color="onTertiaryContainer">
            {title}
          </Text>
          <Text variant="small" color="onTertiaryContainer">
            {description}
          </Text>
        </View>
        {isUnread && <Badge label="New" tone="secondary" />}
      </View>
      <Icon icon={chevronRightIcon} size={22} color="onTertiaryContainer" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
