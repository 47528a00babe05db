// The iOS implementation. Android's is widgetService.android.ts.
import { createWidget } from "expo-widgets";

import { WIDGET_NAME } from "@/src/constants/links";
import { createStartLink } from "@/src/lib/links/createStartLink";
import type { WidgetService } from "@/src/services/widgetService";
import { CAT_IMAGES, CUSHION_IMAGES, SILHOUETTE_IMAGE, SKY_IMAGE } from "@/src/widgets/images";
import {
  ThreeBreathsWidget,
  type ThreeBreathsWidgetProps,
} from "@/src/widgets/ios/ThreeBreathsWidget";
import { WIDGET_PALETTES } from "@/src/widgets/palette";

import { shareImage } from "./sharedImages";

export function createWidgetService(): WidgetService {
  const widget = createWidget<ThreeBreathsWidgetProps>(WIDGET_NAME, ThreeBreathsWidget);

  return {
    async update({ catName, breed, cushion, timeline }) {
      const url = createStartLink("three-breaths", "widget");
      const images = {
        eyesOpen: await shareImage(CAT_IMAGES[breed].eyesOpen),
        eyesClosed: await shareImage(CAT_IMAGES[breed].eyesClosed),
        cushion: await shareImage(CUSHION_IMAGES[cushion]),
        sky: await shareImage(SKY_IMAGE),
        silhouette: await shareImage(SILHOUETTE_IMAGE),
      };
      widget.updateTimeline(
        timeline.map(({ startsAt, caption }) => ({
          date: new Date(startsAt),
          // expo-widgets stores props in UserDefaults, which cannot hold null.
          props: { catName, caption, url, images, palettes: WIDGET_PALETTES },
        })),
      );
    },
  };
}
