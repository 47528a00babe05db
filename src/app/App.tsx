import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { Provider } from "react-redux";

import { useAppSelector } from "@/src/hooks/store";
import type { AppStore } from "@/src/store/createStore";

import { AppFrame } from "./AppFrame";
import { Navigation } from "./navigation/Navigation";
import { StorageErrorScreen } from "./storage/StorageErrorScreen";
import { WriteFailureBanner } from "./storage/WriteFailureBanner";
import { Toast } from "./Toast";

void preventAutoHideAsync();

function AppContent(): ReactNode {
  const isLoaded = useAppSelector((state) => state.storage.isLoaded);
  const readFailure = useAppSelector((state) => state.storage.readFailure);

  useEffect(() => {
    if (isLoaded || readFailure) hideSplashScreen();
  }, [isLoaded, readFailure]);

  if (readFailure) return <StorageErrorScreen failure={readFailure} />;
  return isLoaded && <Navigation />;
}

interface AppProps {
  store: AppStore;
  /** Rendered above the screens. */
  children?: ReactNode;
}

export function App({ store, children }: AppProps): ReactNode {
  return (
    <Provider store={store}>
      <AppFrame>
        <AppContent />
        <WriteFailureBanner />
        <Toast />
        {children}
      </AppFrame>
    </Provider>
  );
}
