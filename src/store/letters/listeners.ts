import type { ListenerContext } from "@/src/store/types";

export function startLetterListeners(_context: ListenerContext): void {}
