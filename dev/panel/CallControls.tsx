import type { ReactNode } from "react";

import type { ControlsProps } from "./ControlGroup";

export function CallControls(_props: ControlsProps): ReactNode {
  return null;
}
