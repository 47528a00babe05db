import "@/src/app/desktop/focusRing.css";

import { registerRootComponent } from "expo";

import { WindowGate } from "@/src/app/desktop/WindowGate";
import { activateDownloadedUpdate, registerServiceWorker } from "@/src/services/web/appUpdates";
import { createWebServices } from "@/src/services/web/createWebServices";
import { createWindowLock } from "@/src/services/web/windowLock";
import { type AppStore, createStore } from "@/src/store/createStore";
import { toastShown } from "@/src/store/slices/toastSlice";

const windowLock = createWindowLock();

async function launch(): Promise<AppStore> {
  await windowLock.acquired;
  await activateDownloadedUpdate();
  const store = createStore(createWebServices(process.env.EXPO_PUBLIC_API_URL));
  void registerServiceWorker(() =>
    store.dispatch(toastShown("An update is ready. Reopen Purrtide to use it.")),
  );
  return store;
}

const pendingStore = launch();

registerRootComponent(() => <WindowGate windowLock={windowLock} pendingStore={pendingStore} />);
