import { useTheme } from "react-native-paper";

import type { Colors } from "@/src/ui/styles/colors";
import type { AppTheme } from "@/src/ui/styles/themes";

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}
