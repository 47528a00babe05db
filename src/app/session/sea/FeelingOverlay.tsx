import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from "react-native";
import { clamp } from "react-native-reanimated";

import { SessionOverlay } from "@/src/app/session/SessionOverlay";
import { CatFace } from "@/src/components/artwork/CatFace";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { FEELING_VALUES, type FeelingValue } from "@/src/lib/records/feeling";
import { selectCatName } from "@/src/store/selectors/common";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { answerFeeling, leaveSession } from "@/src/store/session/finishSession";
import { DARK_COLORS } from "@/src/ui/styles/colors";
import { GAP, RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

import { SkyText } from "./SkyText";

const QUESTION = "How does it feel now?";
/** The no-break space keeps the last word from wrapping alone on a small phone. */
const HEADING = QUESTION.replace(" now", "\u00A0now");
const FEELING_LABELS: Record<FeelingValue, string> = {
  tight: "Tight",
  same: "Same",
  softer: "Softer",
};
const FACE_HEIGHT_SHARE = 0.1;
const MIN_FACE_SIZE = 60;
const MAX_FACE_SIZE = 92;

export function FeelingOverlay(): ReactNode {
  const dispatch = useAppDispatch();
  const catName = useAppSelector(selectCatName);
  const { breed } = useAppSelector(selectAppearance);
  const faceSize = clamp(
    useWindowDimensions().height * FACE_HEIGHT_SHARE,
    MIN_FACE_SIZE,
    MAX_FACE_SIZE,
  );

  useEffect(() => AccessibilityInfo.announceForAccessibility(QUESTION), []);

  const header = (
    <SkyText clearHeight={160}>
      <Text role="heading" variant="title" isCentered>
        {HEADING}
      </Text>
      <Text isCentered>{`Any answer is fine with ${catName}.`}</Text>
    </SkyText>
  );

  return (
    <SessionOverlay header={header}>
      <View style={styles.answers}>
        <View role="group" aria-label={QUESTION} style={styles.row}>
          {FEELING_VALUES.map((value) => (
            <Touchable
              key={value}
              label={FEELING_LABELS[value]}
              onPress={() => dispatch(answerFeeling(value))}
              style={styles.card}
            >
              <CatFace breed={breed} feeling={value} size={faceSize} />
              <Text variant="button" maxFontSizeMultiplier={1.6}>
                {FEELING_LABELS[value]}
              </Text>
            </Touchable>
          ))}
        </View>
        <Touchable label="Skip" onPress={() => dispatch(leaveSession())} style={styles.skip}>
          <Text variant="button">Skip</Text>
        </Touchable>
      </View>
    </SessionOverlay>
  );
}

const styles = StyleSheet.create({
  answers: { width: "100%", maxWidth: 480, gap: GAP },
  row: { flexDirection: "row", gap: 10 },
  card: {
    flex: 1,
    alignItems: "center",
    paddingTop: SMALL_GAP,
    paddingBottom: 14,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: DARK_COLORS.outlineVariant,
    backgroundColor: DARK_COLORS.background,
  },
  skip: {
    alignSelf: "center",
    justifyContent: "center",
    paddingHorizontal: 32,
    borderRadius: RADIUS.pill,
  },
});
