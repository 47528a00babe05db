import type { ReactNode } from "react";

import type { ControlsProps } from "./ControlGroup";

export function HealthControls(_props: ControlsProps): ReactNode {
  return null;
}
