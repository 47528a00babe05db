import type { WidgetService } from "@/src/services/widgetService";

export function createFakeWidgets(): WidgetService {
  return {};
}
