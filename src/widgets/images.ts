import type { Breed, Cushion } from "@/src/constants/appearance";

// Separate from the app's artwork, because widgets have a small memory limit and a Live Activity
// drops an image that is larger than its frame.

/** Width divided by height of the canvas that the cats and the cushions share. */
export const CAT_ASPECT_RATIO = 4 / 3;

export const CAT_IMAGES: Record<Breed, { eyesOpen: number; eyesClosed: number; face: number }> = {
  ginger: {
    eyesOpen: require("@/assets/images/widgets/cats/ginger-open.webp"),
    eyesClosed: require("@/assets/images/widgets/cats/ginger-closed.webp"),
    face: require("@/assets/images/widgets/faces/ginger.webp"),
  },
  grey: {
    eyesOpen: require("@/assets/images/widgets/cats/grey-open.webp"),
    eyesClosed: require("@/assets/images/widgets/cats/grey-closed.webp"),
    face: require("@/assets/images/widgets/faces/grey.webp"),
  },
  tuxedo: {
    eyesOpen: require("@/assets/images/widgets/cats/tuxedo-open.webp"),
    eyesClosed: require("@/assets/images/widgets/cats/tuxedo-closed.webp"),
    face: require("@/assets/images/widgets/faces/tuxedo.webp"),
  },
  calico: {
    eyesOpen: require("@/assets/images/widgets/cats/calico-open.webp"),
    eyesClosed: require("@/assets/images/widgets/cats/calico-closed.webp"),
    face: require("@/assets/images/widgets/faces/calico.webp"),
  },
  siamese: {
    eyesOpen: require("@/assets/images/widgets/cats/siamese-open.webp"),
    eyesClosed: require("@/assets/images/widgets/cats/siamese-closed.webp"),
    face: require("@/assets/images/widgets/faces/siamese.webp"),
  },
  black: {
    eyesOpen: require("@/assets/images/widgets/cats/black-open.webp"),
    eyesClosed: require("@/assets/images/widgets/cats/black-closed.webp"),
    face: require("@/assets/images/widgets/faces/black.webp"),
  },
};

export const CUSHION_IMAGES: Record<Cushion, number> = {
  sage: require("@/assets/images/widgets/cushions/sage.webp"),
  mustard: require("@/assets/images/widgets/cushions/mustard.webp"),
  terracotta: require("@/assets/images/widgets/cushions/terracotta.webp"),
  plum: require("@/assets/images/widgets/cushions/plum.webp"),
};

export const SKY_IMAGE: number = require("@/assets/images/widgets/sky.webp");
export const SILHOUETTE_IMAGE: number = require("@/assets/images/widgets/silhouette.png");
