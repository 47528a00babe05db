import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTaskService } from "@/src/services/backgroundTaskService";

const TASK_NAME = "purrtide-refresh";
const MINIMUM_INTERVAL_MINUTES = 60;

export function createBackgroundTaskService(): BackgroundTaskService {
  return {
    register(task) {
      defineTask(TASK_NAME, () =>
        task().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
      // The system can refuse background work. Each foreground does the same work, so that is safe.
      registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(() => {});
    },
  };
}
