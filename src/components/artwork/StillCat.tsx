import type { ReactElement } from "react";

import type { Breed, Cushion } from "@/src/constants/appearance";

import { BREED_IMAGES, CUSHION_IMAGES } from "./catImages";
import { CatLayer } from "./CatLayer";

export type CatEyes = "open" | "closed" | "happy";

export interface StillCatProps {
  breed: Breed;
  cushion: Cushion;
  eyes: CatEyes;
  /** Points per canvas pixel. */
  scale: number;
  isNight: boolean;
}

export function StillCat({ breed, cushion, eyes, ...layerProps }: StillCatProps): ReactElement {
  const images = BREED_IMAGES[breed];
  return (
    <>
      <CatLayer name="cushion" source={CUSHION_IMAGES[cushion]} {...layerProps} />
      <CatLayer name="body" source={images.body} {...layerProps} />
      <CatLayer name="paws" source={images.paws} {...layerProps} />
      <CatLayer name="tail" source={images.tail} {...layerProps} />
      <CatLayer name="head" source={images.head} {...layerProps} />
      <CatLayer name="eyes" source={images.eyes[eyes]} {...layerProps} />
    </>
  );
}
