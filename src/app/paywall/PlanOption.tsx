import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RadioRow } from "@/src/components/RadioRow";
import { Text } from "@/src/components/Text";
import { useColors } from "@/src/hooks/useColors";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { getOfferTexts, type Offer, type PlanKind } from "@/src/lib/billing/offers";
import { CARD_PADDING, RADIUS } from "@/src/ui/styles/layout";

interface PlanOptionProps {
  kind: PlanKind;
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ kind, offer, isSelected, onPress }: PlanOptionProps): ReactNode {
  const colors = useColors();
  const { title, summary } = getOfferTexts(kind, offer);
  const borderColor = isSelected ? colors.primary : colors.outlineVariant;
  const hasLargeText = useHasLargeText();
  const price = <Text variant="bodyBold">{offer.displayPrice}</Text>;

  return (
    <View style={[styles.option, { borderColor, backgroundColor: colors.surface }]}>
      <RadioRow
        aria-label={`${title}, ${offer.displayPrice}, ${summary}`}
        title={title}
        description={summary}
        badge={hasLargeText && price}
        trailing={!hasLargeText && price}
        isSelected={isSelected}
        onPress={onPress}
      />
    </View>
  );
}

/** Has the size of a `PlanOption`, so that nothing moves when the prices arrive. */
export function PlanOptionPlaceholder(): ReactNode {
  const color = useColors().surfaceVariant;
  return <View style={[styles.option, { borderColor: color, backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  option: {
    minHeight: 66,
    justifyContent: "center",
    paddingHorizontal: CARD_PADDING - 1,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
});
