export interface BackgroundTaskService {
  /** Asks the system to run `task` periodically. The system decides when, and may never do so. */
  register(task: () => Promise<void>): void;
}
