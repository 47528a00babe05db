import { useWindowDimensions } from "react-native";

import { useIsWideLayout } from "@/src/hooks/useIsWideLayout";

interface StepMetrics {
  /** The room is beside the step. */
  isSideBySide: boolean;
  /** A small phone: titles are smaller and decoration is omitted. */
  isCompact: boolean;
  /** Large text or a phone in landscape: only the primary action stays in the footer. */
  isShort: boolean;
  /** A large phone or a tablet: the sheet has more space around its content. */
  isTall: boolean;
}

export function useStepMetrics(): StepMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const scaledHeight = height / fontScale;

  return {
    isSideBySide: isWide && width > height,
    isCompact: scaledHeight < 640,
    isShort: scaledHeight < 520,
    isTall: scaledHeight >= 800,
  };
}
