import type { ListenerContext } from "@/src/store/types";

export function startSessionListeners(_context: ListenerContext): void {}
