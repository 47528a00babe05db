import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** A part of a chart that a screen reader reads as one item, by `label`. */
export function ChartItem({ label, ...props }: ViewProps & { label: string }): ReactNode {
  return <View accessible role="img" aria-label={label} {...props} />;
}
