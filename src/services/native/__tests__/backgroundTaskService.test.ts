import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { createBackgroundTaskService } from "../backgroundTaskService";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn().mockResolvedValue(undefined),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

/** Registers `task`, and returns the name and the executor that the system receives. */
function registerTask(task: () => Promise<void>) {
  createBackgroundTaskService().register(task);
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  return { taskName, runTask: executor as () => Promise<unknown> };
}

describe("the native background task service", () => {
  it("asks the system to run the defined task at most once an hour", () => {
    const { taskName } = registerTask(async () => {});

    expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 60 });
  });

  it("reports success when the task resolves", async () => {
    const { runTask } = registerTask(async () => {});

    await expect(runTask()).resolves.toBe("success");
  });

  it("reports a failure when the task rejects", async () => {
    const { runTask } = registerTask(() => Promise.reject(new Error("Storage is unreadable")));

    await expect(runTask()).resolves.toBe("failed");
  });
});
