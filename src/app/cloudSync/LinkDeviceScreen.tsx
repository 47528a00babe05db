import type { ReactNode } from "react";

export default function LinkDeviceScreen(): ReactNode {
  return null;
}
