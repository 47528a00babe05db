import type { ListenerContext } from "@/src/store/types";

export function startBillingListeners(_context: ListenerContext): void {}
