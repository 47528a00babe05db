import type { ListenerContext } from "@/src/store/types";

export function startCallListeners(_context: ListenerContext): void {}
