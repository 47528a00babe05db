import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/hooks/useColors";
import { RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

import { ListRow, type ListRowProps } from "./ListRow";

interface RadioRowProps extends Omit<ListRowProps, "icon" | "leading"> {
  isSelected: boolean;
  onPress: () => void;
  /** A second control beside the radio, such as a preview button. */
  action?: ReactNode;
}

export function RadioRow({ isSelected, action, ...props }: RadioRowProps): ReactNode {
  const colors = useColors();
  const circleStyle = isSelected
    ? { borderColor: colors.primary, borderWidth: 7 }
    : { borderColor: colors.onSurfaceVariant, borderWidth: 2 };

  return (
    <View style={styles.row}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={<View style={[styles.circle, circleStyle]} />}
        trailing={null}
        {...props}
      />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP },
  circle: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
