import { useWindowDimensions } from "react-native";

/** In points at font scale 1. */
const MIN_SCALED_WIDTH = 250;

/** Whether text is so large for the window that a single word can need the width of a row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
