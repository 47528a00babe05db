import type { ReactNode } from "react";

export default function JourneyScreen(): ReactNode {
  return null;
}
