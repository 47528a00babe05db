import type { ReactNode } from "react";

export default function MeScreen(): ReactNode {
  return null;
}
