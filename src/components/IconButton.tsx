import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/hooks/useColors";
import type { ColorName } from "@/src/ui/styles/colors";
import { RADIUS } from "@/src/ui/styles/layout";

import { Icon, type IconSource } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  color?: ColorName;
  /** Overrides `color`, for a button over artwork. */
  fill?: string;
  /** The colour of the circle behind the icon. Without it there is no circle. */
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  fill,
  background,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.centered}>
      <View
        style={[
          styles.centered,
          styles.circle,
          background && { backgroundColor: colors[background] },
        ]}
      >
        <Icon icon={icon} size={background ? 22 : 24} color={color} fill={fill} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  circle: { width: 40, height: 40 },
});
