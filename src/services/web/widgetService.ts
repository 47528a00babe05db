import type { WidgetService } from "@/src/services/widgetService";

export function createWidgetService(): WidgetService {
  return {};
}
