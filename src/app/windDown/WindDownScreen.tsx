import type { ReactNode } from "react";

export default function WindDownScreen(): ReactNode {
  return null;
}
