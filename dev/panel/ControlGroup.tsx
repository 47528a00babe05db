import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { DevServices } from "@/dev/createDevServices";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { RADIUS } from "@/src/ui/styles/layout";

export interface ControlsProps {
  services: DevServices;
  closePanel: () => void;
}

interface ControlGroupProps {
  title: string;
  /** Describes the current state of the fake. */
  description?: string;
  /** Maps each button's label to its handler. */
  actions: Record<string, () => void>;
}

export function ControlGroup({ title, description, actions }: ControlGroupProps): ReactNode {
  const backgroundColor = useColors().surfaceVariant;
  return (
    <View style={styles.group}>
      <Text variant="bodyBold">{title}</Text>
      {description !== undefined && (
        <Text variant="small" color="onSurfaceVariant">
          {description}
        </Text>
      )}
      <View style={styles.actions}>
        {Object.entries(actions).map(([label, onPress]) => (
          <Touchable
            key={label}
            label={label}
            onPress={onPress}
            style={[styles.action, { backgroundColor }]}
          >
            <Text variant="smallBold">{label}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 4 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  action: { justifyContent: "center", paddingHorizontal: 12, borderRadius: RADIUS.chip },
});
