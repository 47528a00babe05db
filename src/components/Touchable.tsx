import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { TOUCH_TARGET } from "@/src/ui/styles/layout";

interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** The base of every control: named, at least 48 points large, with feedback on press. */
export function Touchable({
  label,
  role = "button",
  onPress,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  // A desktop keyboard activates only buttons with Space, but switches and radios need it too.
  const keyboardProps = role !== "button" && {
    onKeyDown(event: KeyEvent) {
      if (event.key !== " " || disabled) return;
      event.preventDefault();
      onPress();
    },
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...keyboardProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
