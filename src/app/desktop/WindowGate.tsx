import { type ReactNode, useEffect, useState } from "react";

import { App } from "@/src/app/App";
import { AppFrame } from "@/src/app/AppFrame";
import { Button } from "@/src/components/Button";
import { CatMessageLayout } from "@/src/components/CatMessage";
import { Screen } from "@/src/components/Screen";
import { DEFAULT_APPEARANCE } from "@/src/constants/appearance";
import type { WindowLock } from "@/src/services/windowLock";
import type { AppStore } from "@/src/store/createStore";
import { flushStorage } from "@/src/store/persistence/thunks";

interface WindowGateProps {
  windowLock: WindowLock;
  /** Resolves after `windowLock.acquired`. */
  pendingStore: Promise<AppStore>;
  children?: ReactNode;
}

/** Shows the app in the window that holds the lock, and a notice in each other window. */
export function WindowGate({ windowLock, pendingStore, children }: WindowGateProps): ReactNode {
  const [store, setStore] = useState<AppStore | null>(null);
  const [isOpenElsewhere, setIsOpenElsewhere] = useState(false);

  useEffect(() => {
    void windowLock.wasFree.then((wasFree) => setIsOpenElsewhere(!wasFree));
    void pendingStore.then((newStore) => {
      windowLock.onTakeoverRequest(() => newStore.dispatch(flushStorage()));
      setStore(newStore);
    });
  }, [windowLock, pendingStore]);

  if (store) return <App store={store}>{children}</App>;
  // The empty frame loads the fonts while the store is created.
  if (!isOpenElsewhere) return <AppFrame>{null}</AppFrame>;
  return (
    <AppFrame>
      <Screen>
        <CatMessageLayout
          appearance={DEFAULT_APPEARANCE}
          title="Your cat is in another window"
          message="Purrtide runs in one window at a time. Move it here, or close the other one."
        >
          <Button label="Use this window" onPress={windowLock.requestTakeover} />
        </CatMessageLayout>
      </Screen>
    </AppFrame>
  );
}
