import type { ReactNode } from "react";

export default function BreathingScreen(): ReactNode {
  return null;
}
