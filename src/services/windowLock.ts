/**
 * Browser windows share storage but not state, so only the window that holds this lock may create
 * a store.
 */
export interface WindowLock {
  /** Resolves to whether the lock was free at launch. */
  wasFree: Promise<boolean>;
  /** Resolves once this window holds the lock: at launch, on a takeover, or when the holder closes. */
  acquired: Promise<void>;
  requestTakeover(): void;
  /** On another window's request, the holder releases the lock if `saveState` resolves to true. */
  onTakeoverRequest(saveState: () => Promise<boolean>): void;
}
