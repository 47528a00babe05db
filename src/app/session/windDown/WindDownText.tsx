import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/src/components/Text";
import { WIND_DOWN_COLORS } from "@/src/ui/styles/colors";

export function WindDownText({ style, ...props }: ComponentProps<typeof Text>): ReactNode {
  return <Text isCentered style={[styles.text, style]} {...props} />;
}

const styles = StyleSheet.create({
  text: { color: WIND_DOWN_COLORS.text },
});
