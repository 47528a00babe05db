import type { ListenerContext } from "@/src/store/types";

export function startWidgetListeners(_context: ListenerContext): void {}
