import tuneIcon from "@iconify-icons/mdi/tune-variant";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ListCard } from "@/src/components/Card";
import { ListRow } from "@/src/components/ListRow";
import { Section } from "@/src/components/Section";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { MAX_PHASE_SECONDS } from "@/src/constants/limits";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { TUNING_SESSION_COUNT, TUNING_TIGHT_COUNT } from "@/src/lib/paceTuning/paceTuning";
import { selectTunedPatterns } from "@/src/store/paceTuning/selectors";
import { resetPace } from "@/src/store/paceTuning/thunks";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";

const EXPLANATION = `When ${TUNING_TIGHT_COUNT} of a pattern's last ${TUNING_SESSION_COUNT} sessions feel tight, you breathe out one second longer, up to ${MAX_PHASE_SECONDS}. When they feel softer, the pace stays.`;

export function PaceTuningSection(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPlus = useAppSelector(selectIsPlus);
  const tunedPatterns = useAppSelector(selectTunedPatterns);
  const isTuned = tunedPatterns.length > 0;

  return (
    <Section title="Your pace">
      <ListCard>
        {!isPlus && (
          <ListRow
            icon={tuneIcon}
            title="Tune my pace"
            description={isTuned ? "Your tuned pace is saved" : "Follows how your sessions feel"}
            hasPlusBadge
            onPress={() => navigation.navigate("Paywall")}
          />
        )}
        {isPlus && !isTuned && (
          <ListRow
            icon={tuneIcon}
            title="Tuning is on"
            description="Each pattern is at its usual pace"
          />
        )}
        {isPlus &&
          tunedPatterns.map(({ pattern, exhale }) => (
            <ListRow
              key={pattern.id}
              icon={tuneIcon}
              title={pattern.name}
              description={`Out for ${exhale} s instead of ${pattern.exhale}, because it felt tight`}
              trailing={
                <Touchable
                  label={`Reset ${pattern.name}`}
                  onPress={() => dispatch(resetPace(pattern))}
                  style={styles.reset}
                >
                  <Text variant="smallBold" color="primary">
                    Reset
                  </Text>
                </Touchable>
              }
            />
          ))}
      </ListCard>
      <Text variant="small" color="onSurfaceVariant">
        {EXPLANATION}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  reset: { alignItems: "flex-end", justifyContent: "center" },
});
