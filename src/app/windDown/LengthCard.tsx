import Slider from "@react-native-community/slider";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PlusBadge } from "@/src/components/Badge";
import { Card, ListCard } from "@/src/components/Card";
import { ListRow } from "@/src/components/ListRow";
import { Text } from "@/src/components/Text";
import { MAX_WIND_DOWN_MINUTES, MIN_WIND_DOWN_MINUTES } from "@/src/constants/limits";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { selectIsPlus, selectWindDownSettings } from "@/src/store/selectors/effectiveSettings";
import { setWindDownMinutes } from "@/src/store/session/controls";
import { TOUCH_TARGET } from "@/src/ui/styles/layout";

const KEY_STEPS: Record<string, number | undefined> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: MAX_WIND_DOWN_MINUTES,
  Home: -MAX_WIND_DOWN_MINUTES,
};

function LengthSlider({ minutes }: { minutes: number }): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();

  // The slider has no keyboard support of its own in a browser.
  const keyboardProps = {
    tabIndex: 0 as const,
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const step = KEY_STEPS[event.key];
      if (step === undefined) return;
      event.preventDefault();
      dispatch(setWindDownMinutes(minutes + step));
    },
  };

  return (
    <Slider
      accessibilityLabel="Length"
      aria-valuemin={MIN_WIND_DOWN_MINUTES}
      aria-valuemax={MAX_WIND_DOWN_MINUTES}
      aria-valuenow={minutes}
      aria-valuetext={`${minutes} minutes`}
      minimumValue={MIN_WIND_DOWN_MINUTES}
      maximumValue={MAX_WIND_DOWN_MINUTES}
      step={1}
      value={minutes}
      tapToSeek
      onValueChange={(value) => dispatch(setWindDownMinutes(value))}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outlineVariant}
      thumbTintColor={colors.primary}
      style={styles.slider}
      {...keyboardProps}
    />
  );
}

export function LengthCard(): ReactNode {
  const navigation = useNavigation();
  const isPlus = useAppSelector(selectIsPlus);
  const { minutes } = useAppSelector(selectWindDownSettings);

  if (!isPlus) {
    return (
      <ListCard>
        <ListRow
          title={`Length: ${minutes} min`}
          description={`Or choose ${MIN_WIND_DOWN_MINUTES} to ${MAX_WIND_DOWN_MINUTES} min`}
          trailing={<PlusBadge />}
          onPress={() => navigation.navigate("Paywall")}
        />
      </ListCard>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyBold">Length</Text>
        <Text variant="heading">{`${minutes} min`}</Text>
      </View>
      <LengthSlider minutes={minutes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 0 },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  slider: { height: TOUCH_TARGET, marginTop: -6 },
});
