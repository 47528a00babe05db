import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsWideLayout } from "@/src/hooks/useIsWideLayout";
import { GAP } from "@/src/ui/styles/layout";

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two columns in the wide layout, and one after the other otherwise. */
export function Columns({ first, second }: ColumnsProps): ReactNode {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 24 },
  column: { flex: 1 },
});
