import { useWindowDimensions } from "react-native";

import { WIDE_LAYOUT_WIDTH } from "@/src/ui/styles/layout";

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}
