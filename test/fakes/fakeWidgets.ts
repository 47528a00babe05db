import type { WidgetContent } from "@/src/lib/widgets/types";
import type { WidgetService } from "@/src/services/widgetService";

export function createFakeWidgets() {
  const updates: WidgetContent[] = [];
  const service: WidgetService = { update: async (content) => void updates.push(content) };

  return { ...service, updates };
}
