import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useColors } from "@/src/hooks/useColors";
import type { ColorName } from "@/src/ui/styles/colors";
import { RADIUS } from "@/src/ui/styles/layout";

import { Icon, type IconSource } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  filled: { background: "primary", content: "onPrimary" },
  destructive: { background: "error", content: "background" },
  tonal: { background: "surfaceVariant", content: "onSurface" },
  text: { background: null, content: "primary" },
  quiet: { background: null, content: "onSurfaceVariant" },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isDisabled,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => !isBusy && onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        background && [styles.solid, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isBusy ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon icon={icon} size={22} color={content} />
      )}
      <Text variant={background ? "button" : "bodyBold"} color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
  solid: { minHeight: 56, paddingHorizontal: 24 },
  label: { flexShrink: 1, textAlign: "center" },
});
