import type { ReactNode } from "react";

import type { ControlsProps } from "./ControlGroup";

export function HistoryControls(_props: ControlsProps): ReactNode {
  return null;
}
