import type { ReactNode } from "react";

export default function LettersScreen(): ReactNode {
  return null;
}
