import "@/src/app/desktop/focusRing.css";

import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { WindowGate } from "@/src/app/desktop/WindowGate";
import type { Services } from "@/src/services/services";
import { createWindowLock } from "@/src/services/web/windowLock";
import { createStore } from "@/src/store/createStore";

export { createWebServices as createPlatformServices } from "@/src/services/web/createWebServices";

export function registerApp(services: Services, overlay: ReactNode): void {
  const windowLock = createWindowLock();
  const pendingStore = windowLock.acquired.then(() => createStore(services));
  registerRootComponent(() => (
    <WindowGate windowLock={windowLock} pendingStore={pendingStore}>
      {overlay}
    </WindowGate>
  ));
}
