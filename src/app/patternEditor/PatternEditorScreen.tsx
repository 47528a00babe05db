import type { ReactNode } from "react";

export default function PatternEditorScreen(): ReactNode {
  return null;
}
