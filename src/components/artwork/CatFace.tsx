import type { ReactElement } from "react";
import { Image } from "react-native";

import type { Breed } from "@/src/constants/appearance";
import type { FeelingValue } from "@/src/lib/records/feeling";

import { BREED_IMAGES } from "./catImages";

interface CatFaceProps {
  breed: Breed;
  feeling: FeelingValue;
  size: number;
}

/** Hidden from screen readers: the control or text beside it names the feeling or the breed. */
export function CatFace({ breed, feeling, size }: CatFaceProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={BREED_IMAGES[breed].faces[feeling]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
