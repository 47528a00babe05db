import type { ReactNode } from "react";

export default function LetterScreen(): ReactNode {
  return null;
}
