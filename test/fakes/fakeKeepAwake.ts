export function createFakeKeepAwake() {
  let isActive = false;
  return {
    isActive: () => isActive,
    setIsActive(newIsActive: boolean) {
      isActive = newIsActive;
    },
  };
}
