import type { ReactNode } from "react";

import type { ControlsProps } from "./ControlGroup";

export function BillingControls(_props: ControlsProps): ReactNode {
  return null;
}
