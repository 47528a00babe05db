import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { Breed, Cushion } from "@/src/constants/appearance";

import { BODY_PIVOT, CAT_CANVAS, TAIL_PIVOT } from "./catGeometry";
import { BREED_IMAGES, CUSHION_IMAGES } from "./catImages";
import { CatLayer } from "./CatLayer";

export type CatEyes = "open" | "closed" | "happy";
type EyeFrame = CatEyes | "half";
export type CatPart = "body" | "tail" | "head" | EyeFrame;

export interface CatProps {
  breed: Breed;
  cushion: Cushion;
  /** In points. The height is three quarters of it. */
  width: number;
  eyes?: CatEyes;
  isNight?: boolean;
}

interface CatFigureProps extends Omit<CatProps, "eyes"> {
  eyeFrames: readonly EyeFrame[];
  /** Returns `layers` in a view that has `style` and the movement of `part`. */
  renderPart: (part: CatPart, style: ViewStyle, layers: ReactNode) => ReactNode;
}

function createPivotStyle({ x, y }: { x: number; y: number }, scale: number): ViewStyle {
  return { ...styles.part, transformOrigin: [x * scale, y * scale, 0] };
}

/** The cat's layers, back to front. `Cat` and `GuidedCat` supply the movement. */
export function CatFigure({
  breed,
  cushion,
  width,
  isNight = false,
  eyeFrames,
  renderPart,
}: CatFigureProps): ReactElement {
  const images = BREED_IMAGES[breed];
  const scale = width / CAT_CANVAS.width;
  const layerProps = { scale, isNight };

  const body = <CatLayer name="body" source={images.body} {...layerProps} />;
  const tail = <CatLayer name="tail" source={images.tail} {...layerProps} />;
  const head = (
    <>
      <CatLayer name="head" source={images.head} {...layerProps} />
      {eyeFrames.map((frame) => (
        <Fragment key={frame}>
          {renderPart(
            frame,
            styles.part,
            <CatLayer name="eyes" source={images.eyes[frame]} {...layerProps} />,
          )}
        </Fragment>
      ))}
    </>
  );

  return (
    <View aria-hidden style={[styles.canvas, { width, height: CAT_CANVAS.height * scale }]}>
      <CatLayer name="cushion" source={CUSHION_IMAGES[cushion]} {...layerProps} />
      {renderPart("body", createPivotStyle(BODY_PIVOT, scale), body)}
      <CatLayer name="paws" source={images.paws} {...layerProps} />
      {renderPart("tail", createPivotStyle(TAIL_PIVOT, scale), tail)}
      {renderPart("head", styles.part, head)}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: "none" },
  part: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
});
