import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/src/ui/styles/layout";

import { Text } from "./Text";

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP, marginTop: 4 },
});
