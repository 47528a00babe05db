import type { WidgetService } from "@/src/services/widgetService";

/** A browser has no widgets. */
export function createWidgetService(): WidgetService {
  return { update: async () => {} };
}
