import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { WIDGET_NAME } from "@/src/constants/links";
import { getCaptionAt } from "@/src/lib/widgets/timeline";
import type { WidgetContent } from "@/src/lib/widgets/types";
import type { WidgetService } from "@/src/services/widgetService";
import { renderAndroidWidget } from "@/src/widgets/android/renderAndroidWidget";

function renderContent(
  { timeline, ...cat }: WidgetContent,
  { width, height }: WidgetInfo,
): WidgetRepresentation {
  return renderAndroidWidget({
    ...cat,
    caption: getCaptionAt(timeline, Date.now()),
    width,
    height,
  });
}

/** Must be created at module scope: Android starts the entry without UI to draw a widget. */
export function createWidgetService(): WidgetService {
  let latestContent: WidgetContent | null = null;
  let resolveFirstContent: (content: WidgetContent) => void = () => {};
  const firstContent = new Promise<WidgetContent>((resolve) => {
    resolveFirstContent = resolve;
  });

  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction !== "WIDGET_DELETED") {
      // After a start without UI, the first update follows once the store is rehydrated.
      renderWidget(renderContent(latestContent ?? (await firstContent), widgetInfo));
    }
  });

  return {
    async update(content) {
      latestContent = content;
      resolveFirstContent(content);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderContent(content, widgetInfo),
      });
    },
  };
}
