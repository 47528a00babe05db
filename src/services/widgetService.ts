import type { WidgetContent } from "@/src/lib/widgets/types";

export interface WidgetService {
  /** Replaces what the widgets show. They follow the timeline while the app is closed. */
  update(content: WidgetContent): Promise<void>;
}
