import type { ReactNode } from "react";

import { useIsWideLayout } from "@/src/hooks/useIsWideLayout";

import { NarrowHome } from "./NarrowHome";
import { WideHome } from "./WideHome";

export function HomeScreen(): ReactNode {
  return useIsWideLayout() ? <WideHome /> : <NarrowHome />;
}
