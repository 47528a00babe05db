import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { App } from "@/src/app/App";
import type { Services } from "@/src/services/services";
import { createStore } from "@/src/store/createStore";

export { createNativeServices as createPlatformServices } from "@/src/services/native/createNativeServices";

export function registerApp(services: Services, overlay: ReactNode): void {
  const store = createStore(services);
  registerRootComponent(() => <App store={store}>{overlay}</App>);
}
