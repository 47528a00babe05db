import type { ListenerContext } from "@/src/store/types";

export function startPaceTuningListeners(_context: ListenerContext): void {}
