import type { ReactNode } from "react";

export default function CallsScreen(): ReactNode {
  return null;
}
