import type { ReactNode } from "react";

export default function CustomizeScreen(): ReactNode {
  return null;
}
