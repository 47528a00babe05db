import { AccessoryWidgetBackground, HStack, Image, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { WIDGET_PALETTES } from "../palette";

export interface ThreeBreathsWidgetProps {
  catName: string;
  caption: string;
  url: string;
  palettes: typeof WIDGET_PALETTES;
  /** File URLs in the App Group's container. */
  images: Record<"eyesOpen" | "eyesClosed" | "cushion" | "sky" | "silhouette", string>;
}

type EmptyProps = Partial<Record<keyof ThreeBreathsWidgetProps, undefined>>;

/**
 * The "widget" directive compiles this function to a string that the widget extension evaluates.
 * It can use its arguments and the @expo/ui imports, and nothing else from this module.
 */
export function ThreeBreathsWidget(
  props: ThreeBreathsWidgetProps | EmptyProps,
  environment: WidgetEnvironment,
): JSX.Element {
  "widget";
  // The system's placeholder has no props.
  if (props.images === undefined) {
    return (
      <Image systemName="pawprint.fill" modifiers={[containerBackground("#00000000", "widget")]} />
    );
  }

  const images = props.images;
  const isFullColor = (environment.widgetRenderingMode ?? "fullColor") === "fullColor";
  const palette = props.palettes[isFullColor ? (environment.colorScheme ?? "light") : "tinted"];
  const nightPalette = isFullColor ? props.palettes.dark : palette;
  const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity });

  const renderRoot = (color: string, label: string, content: JSX.Element): JSX.Element => (
    <ZStack
      modifiers={[
        fillFrame,
        // iOS 16 has no container background.
        background(color),
        containerBackground(color, "widget"),
        accessibilityElement("ignore"),
        accessibilityLabel(label),
        widgetURL(props.url),
      ]}
    >
      {content}
    </ZStack>
  );

  const renderImage = (url: string): JSX.Element => (
    <Image
      uiImage={url}
      modifiers={[
        resizable(),
        widgetAccentedRenderingMode("fullColor"),
        aspectRatio({ contentMode: "fit" }),
      ]}
    />
  );

  const renderCat = (catUrl: string): JSX.Element => (
    <ZStack modifiers={[fillFrame]}>
      {renderImage(images.cushion)}
      {renderImage(catUrl)}
    </ZStack>
  );

  const renderText = (
    text: string,
    color: string,
    style: Parameters<typeof font>[0],
    maxLineCount: number,
  ): JSX.Element => (
    <Text
      modifiers={[
        font(style),
        foregroundStyle(color),
        lineLimit(maxLineCount),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  const renderTitle = (color: string): JSX.Element =>
    renderText("Three breaths", color, { size: 15, weight: "bold", design: "rounded" }, 1);
  const caption = renderText(
    props.caption,
    palette.secondaryText,
    { size: 13, design: "rounded" },
    2,
  );
  const shortLabel = "Start three breaths with " + props.catName;
  const longLabel = shortLabel + ". " + props.caption;

  switch (environment.widgetFamily) {
    case "accessoryCircular":
      return renderRoot(
        "#00000000",
        shortLabel,
        <ZStack>
          <AccessoryWidgetBackground />
          <ZStack modifiers={[padding({ all: 12 })]}>{renderImage(images.silhouette)}</ZStack>
        </ZStack>,
      );
    case "accessoryRectangular":
      return renderRoot(
        "#00000000",
        longLabel,
        <HStack spacing={8}>
          <ZStack modifiers={[frame({ width: 32 })]}>{renderImage(images.silhouette)}</ZStack>
          <VStack
            alignment="leading"
            modifiers={[frame({ maxWidth: Infinity, alignment: "leading" })]}
          >
            {renderTitle(palette.text)}
            {caption}
          </VStack>
        </HStack>,
      );
    case "systemMedium":
      return renderRoot(
        palette.background,
        longLabel,
        <HStack spacing={12} modifiers={[padding({ all: 12 })]}>
          {renderCat(images.eyesOpen)}
          <VStack
            alignment="leading"
            spacing={12}
            modifiers={[frame({ maxWidth: Infinity, alignment: "leading" })]}
          >
            <VStack alignment="leading" spacing={2}>
              {renderText(
                props.catName,
                palette.text,
                { size: 20, weight: "semibold", design: "serif" },
                1,
              )}
              {caption}
            </VStack>
            <ZStack
              modifiers={[
                padding({ horizontal: 16, vertical: 11 }),
                background(palette.button),
                clipShape("capsule"),
              ]}
            >
              {renderTitle(palette.buttonText)}
            </ZStack>
          </VStack>
        </HStack>,
      );
    default:
      return renderRoot(
        nightPalette.background,
        shortLabel,
        <ZStack>
          {isFullColor && <Image uiImage={images.sky} modifiers={[resizable()]} />}
          <VStack spacing={6} modifiers={[padding({ horizontal: 12, top: 10, bottom: 14 })]}>
            {renderCat(images.eyesClosed)}
            {renderTitle(nightPalette.text)}
          </VStack>
        </ZStack>,
      );
  }
}
