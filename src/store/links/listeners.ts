import type { ListenerContext } from "@/src/store/types";

export function startLinkListeners(_context: ListenerContext): void {}
