import type { AppThunk } from "@/src/store/types";

export function generateLetters(): AppThunk {
  return () => {};
}
