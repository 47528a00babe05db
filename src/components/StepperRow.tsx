import minusIcon from "@iconify-icons/mdi/minus";
import plusIcon from "@iconify-icons/mdi/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperRowProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** Follows the value, as in "4 s". */
  unit?: string;
  onChange: (value: number) => void;
}

export function StepperRow({
  label,
  value,
  minimum,
  maximum,
  unit,
  onChange,
}: StepperRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="bodyBold">{label}</Text>
      <View style={styles.stepper}>
        <IconButton
          label={`Decrease ${label.toLowerCase()}`}
          icon={minusIcon}
          background="surfaceVariant"
          isDisabled={value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="heading" aria-live="polite" isCentered style={styles.value}>
          {unit ? `${value} ${unit}` : value}
        </Text>
        <IconButton
          label={`Increase ${label.toLowerCase()}`}
          icon={plusIcon}
          background="surfaceVariant"
          isDisabled={value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingVertical: 7 },
  stepper: { flexDirection: "row", alignItems: "center", marginLeft: "auto", marginRight: -4 },
  value: { minWidth: 46, paddingHorizontal: 4 },
});
