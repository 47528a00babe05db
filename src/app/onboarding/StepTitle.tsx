import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/Text";

interface StepTitleProps {
  title: string;
  description: string;
}

export function StepTitle({ title, description }: StepTitleProps): ReactNode {
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 8, marginBottom: 4 },
});
