export interface KeepAwakeService {
  /** Prevents or allows the screen's timeout. It is idempotent and never fails. */
  setIsActive(isActive: boolean): void;
}
