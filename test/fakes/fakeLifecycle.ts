export function createFakeLifecycle(initialIsForeground = true) {
  const listeners: ((isForeground: boolean) => void)[] = [];
  let isForeground = initialIsForeground;
  return {
    isForeground: () => isForeground,
    onChange: (listener: (isForeground: boolean) => void) => void listeners.push(listener),
    setForeground(newIsForeground: boolean) {
      isForeground = newIsForeground;
      listeners.forEach((listener) => listener(isForeground));
    },
  };
}
