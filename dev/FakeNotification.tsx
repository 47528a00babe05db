import type { ReactNode } from "react";

import type { DevServices } from "./createDevServices";

export function FakeNotification(_props: { services: DevServices }): ReactNode {
  return null;
}
