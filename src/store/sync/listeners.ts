import type { ListenerContext } from "@/src/store/types";

export function startSyncListeners(_context: ListenerContext): void {}
