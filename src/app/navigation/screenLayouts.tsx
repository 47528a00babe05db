import type { ReactElement, ReactNode } from "react";

import { StackKeyboardScope, TabKeyboardScope } from "./KeyboardScope";
import { ScreenBoundary } from "./ScreenBoundary";

export function renderStackScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <StackKeyboardScope>
      <ScreenBoundary>{children}</ScreenBoundary>
    </StackKeyboardScope>
  );
}

export function renderTabScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <TabKeyboardScope>
      <ScreenBoundary>{children}</ScreenBoundary>
    </TabKeyboardScope>
  );
}
