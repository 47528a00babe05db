export function createFakeBackgroundTask() {
  let registeredTask = async () => {};
  return {
    register: (task: () => Promise<void>) => void (registeredTask = task),
    run: () => registeredTask(),
  };
}
