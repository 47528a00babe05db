import type { ReactNode } from "react";

export default function HelpScreen(): ReactNode {
  return null;
}
