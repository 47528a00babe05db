export interface LifecycleService {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): void;
}
