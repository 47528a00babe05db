import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/Text";

import { useStepMetrics } from "./useStepMetrics";

interface StepTitleProps {
  title: string;
  description: string;
}

export function StepTitle({ title, description }: StepTitleProps): ReactNode {
  const { isCompact } = useStepMetrics();
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="title" style={isCompact && styles.compactTitle}>
        {title}
      </Text>
      <Text color="onSurfaceVariant">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  compactTitle: { fontSize: 26, lineHeight: 32 },
  texts: { gap: 8, marginBottom: 4 },
});
