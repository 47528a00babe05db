import type { AppThunk } from "@/src/store/types";

export function reconcileSchedule(): AppThunk<Promise<void>> {
  return async () => {};
}
