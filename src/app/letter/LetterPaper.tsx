import pawIcon from "@iconify-icons/mdi/paw";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CatFace } from "@/src/components/artwork/CatFace";
import { Icon } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { useWeekFormat } from "@/src/hooks/useWeekFormat";
import { parseWeekStart } from "@/src/lib/journey/calendar";
import { selectCatName } from "@/src/store/selectors/common";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { GAP, SMALL_GAP } from "@/src/ui/styles/layout";

interface LetterPaperProps {
  weekStart: string;
  paragraphs: string[];
}

export function LetterPaper({ weekStart, paragraphs }: LetterPaperProps): ReactNode {
  const colors = useColors();
  const catName = useAppSelector(selectCatName);
  const { breed } = useAppSelector(selectAppearance);
  const formatWeek = useWeekFormat();

  return (
    <View style={[styles.paper, { backgroundColor: colors.surface }]}>
      <View style={styles.header}>
        <View style={styles.salutation}>
          <Text role="heading" variant="small" color="onSurfaceVariant">
            Week of {formatWeek(parseWeekStart(weekStart))}
          </Text>
          <Text variant="letter">Dear you,</Text>
        </View>
        <View style={[styles.stamp, { borderColor: colors.same }]}>
          <View style={[styles.stampPicture, { backgroundColor: colors.inverseSurface }]}>
            <CatFace breed={breed} feeling="softer" size={54} />
          </View>
        </View>
      </View>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant="letter" selectable>
          {paragraph}
        </Text>
      ))}
      <View style={styles.signature}>
        <Text variant="heading" style={styles.name}>
          {catName}
        </Text>
        <Icon icon={pawIcon} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: GAP,
    padding: 24,
    borderRadius: SMALL_GAP,
    boxShadow: "0 8px 24px rgba(23, 16, 20, 0.14)",
    transform: [{ rotate: "-0.6deg" }],
  },
  header: { flexDirection: "row", alignItems: "flex-start", gap: GAP },
  salutation: { flex: 1, gap: 32, paddingTop: SMALL_GAP },
  stamp: { padding: 4, borderWidth: 1.5, borderStyle: "dashed", transform: [{ rotate: "4deg" }] },
  stampPicture: { padding: 1 },
  signature: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP, marginTop: 4 },
  name: { flexShrink: 1 },
});
