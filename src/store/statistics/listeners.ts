import type { ListenerContext } from "@/src/store/types";

export function startStatisticsListeners(_context: ListenerContext): void {}
