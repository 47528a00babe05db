import { type ReactNode, useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { useColors } from "@/src/hooks/useColors";
import { RADIUS } from "@/src/ui/styles/layout";

import { ListRow, type ListRowProps } from "./ListRow";

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The control around it carries the role and the state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const config = { toValue: thumbOffset, duration: 180, useNativeDriver: true };
    Animated.timing(translateX, config).start();
  }, [thumbOffset, translateX]);

  const thumbStyle = {
    backgroundColor: isOn ? "white" : colors.outline,
    transform: [{ translateX }],
  };
  const trackColors = isOn
    ? { backgroundColor: colors.secondary, borderColor: colors.secondary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Omit<ListRowProps, "trailing" | "onPress"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderWidth: 1, borderRadius: RADIUS.pill },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
