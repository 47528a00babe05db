import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The width of a chart on a 390-point phone, used until the first layout. */
const INITIAL_WIDTH = 316;

export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return [
    width,
    // A hidden screen reports a width of 0.
    ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  ];
}
