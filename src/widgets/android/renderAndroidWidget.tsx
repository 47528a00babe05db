import type { JSX } from "react";
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  TextWidget,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { createStartLink } from "@/src/lib/links/createStartLink";
import type { WidgetContent } from "@/src/lib/widgets/types";

import { CAT_ASPECT_RATIO, CAT_IMAGES, CUSHION_IMAGES, SKY_IMAGE } from "../images";
import { WIDGET_PALETTES, type WidgetPalette } from "../palette";

/** Sizes are in dp. */
interface WidgetProps extends Omit<WidgetContent, "timeline"> {
  caption: string;
  width: number;
  height: number;
}

const MIN_WIDE_WIDTH = 250;
const PADDING = 12;
const CORNER_RADIUS = 22;
const TITLE_HEIGHT = 28;
/** Android reports a size of 0 until the launcher has measured a new widget. */
const MIN_SIZE = 110;

const FILL = { width: "match_parent", height: "match_parent" } as const;
const START_ACTION = {
  clickAction: "OPEN_URI",
  clickActionData: { uri: createStartLink("three-breaths", "widget") },
};

function renderCat(images: number[], maxWidth: number, maxHeight: number): JSX.Element {
  const width = Math.floor(Math.min(maxWidth, maxHeight * CAT_ASPECT_RATIO));
  const height = Math.floor(width / CAT_ASPECT_RATIO);
  return (
    <OverlapWidget style={{ width, height }}>
      {images.map((image, index) => (
        <ImageWidget key={index} image={image} imageWidth={width} imageHeight={height} />
      ))}
    </OverlapWidget>
  );
}

function renderTitle(color: WidgetPalette["text"]): JSX.Element {
  return (
    <TextWidget
      text="Three breaths"
      maxLines={1}
      allowFontScaling={false}
      style={{ color, fontFamily: "Nunito_700Bold", fontSize: 14 }}
    />
  );
}

function renderCompactWidget({ catName, breed, cushion, width, height }: WidgetProps): JSX.Element {
  const catImages = [CUSHION_IMAGES[cushion], CAT_IMAGES[breed].eyesClosed];
  return (
    <OverlapWidget
      {...START_ACTION}
      accessibilityLabel={`Start three breaths with ${catName}`}
      style={FILL}
    >
      <ImageWidget
        image={SKY_IMAGE}
        imageWidth={width}
        imageHeight={height}
        radius={CORNER_RADIUS}
      />
      <FlexWidget style={{ ...FILL, alignItems: "center", justifyContent: "center", flexGap: 6 }}>
        {renderCat(catImages, width - 2 * PADDING, height - 2 * PADDING - TITLE_HEIGHT)}
        {renderTitle(WIDGET_PALETTES.dark.text)}
      </FlexWidget>
    </OverlapWidget>
  );
}

function renderWideWidget(props: WidgetProps, palette: WidgetPalette): JSX.Element {
  const { catName, caption, breed, cushion, width, height } = props;
  const catImages = [CUSHION_IMAGES[cushion], CAT_IMAGES[breed].eyesOpen];
  return (
    <FlexWidget
      {...START_ACTION}
      accessibilityLabel={`Start three breaths with ${catName}. ${caption}`}
      style={{
        ...FILL,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: PADDING,
        borderRadius: CORNER_RADIUS,
        backgroundColor: palette.background,
      }}
    >
      {renderCat(catImages, width / 2 - 3 * PADDING, height - 2 * PADDING)}
      <FlexWidget style={{ flex: 1, marginLeft: PADDING }}>
        <TextWidget
          text={catName}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{ color: palette.text, fontFamily: "Fraunces_600SemiBold", fontSize: 20 }}
        />
        <TextWidget
          text={caption}
          maxLines={2}
          truncate="END"
          style={{ color: palette.secondaryText, fontFamily: "Nunito_500Medium", fontSize: 13 }}
        />
        <FlexWidget
          style={{
            marginTop: 8,
            paddingHorizontal: 16,
            paddingVertical: 9,
            borderRadius: 20,
            backgroundColor: palette.button,
          }}
        >
          {renderTitle(palette.buttonText)}
        </FlexWidget>
      </FlexWidget>
    </FlexWidget>
  );
}

export function renderAndroidWidget(props: WidgetProps): WidgetRepresentation {
  const sizedProps = {
    ...props,
    width: props.width || MIN_SIZE,
    height: props.height || MIN_SIZE,
  };
  if (sizedProps.width < MIN_WIDE_WIDTH) {
    return renderCompactWidget(sizedProps);
  }
  return {
    light: renderWideWidget(sizedProps, WIDGET_PALETTES.light),
    dark: renderWideWidget(sizedProps, WIDGET_PALETTES.dark),
  };
}
