export function createFakeNetwork() {
  const listeners: (() => void)[] = [];
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    onReconnect: (listener: () => void) => void listeners.push(listener),
    setOnline(newIsOnline: boolean) {
      const hasReconnected = newIsOnline && !isOnline;
      isOnline = newIsOnline;
      if (hasReconnected) listeners.forEach((listener) => listener());
    },
  };
}
