import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/src/hooks/useColors";
import type { ColorName } from "@/src/ui/styles/colors";

interface SpinnerProps {
  color?: ColorName;
}

export function Spinner({ color = "primary" }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useColors()[color]} />;
}
