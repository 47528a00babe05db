import type { ReactNode } from "react";

export default function TermsScreen(): ReactNode {
  return null;
}
