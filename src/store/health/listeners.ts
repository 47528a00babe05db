import type { ListenerContext } from "@/src/store/types";

export function startHealthListeners(_context: ListenerContext): void {}
