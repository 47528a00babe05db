import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { FeelingCounts } from "@/src/lib/journey/feelingCounts";

import { FeelingFill } from "./FeelingFill";

const SEGMENT_ORDER = ["softer", "same", "tight"] as const;

interface FeelingBarProps {
  counts: FeelingCounts;
  /** Sets the bar's size and its `flexDirection`. */
  style: StyleProp<ViewStyle>;
}

export function FeelingBar({ counts, style }: FeelingBarProps): ReactNode {
  return (
    <View style={[styles.bar, style]}>
      {SEGMENT_ORDER.filter((feeling) => counts[feeling] > 0).map((feeling) => (
        <FeelingFill key={feeling} feeling={feeling} style={{ flex: counts[feeling] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2 },
});
