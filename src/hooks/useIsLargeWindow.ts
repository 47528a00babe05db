import { useWindowDimensions } from "react-native";

import { COLUMN_MAX_WIDTH } from "@/src/ui/styles/layout";

/** Whether the window is wider than a phone's: the wide layout, or a tablet in portrait. */
export function useIsLargeWindow(): boolean {
  return useWindowDimensions().width >= COLUMN_MAX_WIDTH;
}
