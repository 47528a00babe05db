import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import type { NetworkService } from "@/src/services/networkService";

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a Google address. Without that, only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: () =>
      NetInfo.fetch().then(
        ({ isConnected }) => isConnected !== false,
        () => true,
      ),
    onReconnect(listener) {
      let previousState: NetInfoState | undefined;
      NetInfo.addEventListener((state) => {
        const hasChanged =
          previousState && (!previousState.isConnected || previousState.type !== state.type);
        previousState = state;
        if (state.isConnected && hasChanged) listener();
      });
    },
  };
}
