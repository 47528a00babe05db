import type { ReactNode } from "react";

export default function CloudSyncScreen(): ReactNode {
  return null;
}
