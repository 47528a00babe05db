import type { ImageRequireSource } from "react-native";

import type { Breed, Cushion } from "@/src/constants/appearance";
import type { FeelingValue } from "@/src/lib/records/feeling";

export interface BreedImages {
  body: ImageRequireSource;
  paws: ImageRequireSource;
  tail: ImageRequireSource;
  head: ImageRequireSource;
  eyes: Record<"open" | "half" | "closed" | "happy", ImageRequireSource>;
  faces: Record<FeelingValue, ImageRequireSource>;
}

export const BREED_IMAGES: Record<Breed, BreedImages> = {
  ginger: {
    body: require("@/assets/images/cat/ginger/body.webp"),
    paws: require("@/assets/images/cat/ginger/paws.webp"),
    tail: require("@/assets/images/cat/ginger/tail.webp"),
    head: require("@/assets/images/cat/ginger/head.webp"),
    eyes: {
      open: require("@/assets/images/cat/ginger/eyes-open.webp"),
      half: require("@/assets/images/cat/ginger/eyes-half.webp"),
      closed: require("@/assets/images/cat/ginger/eyes-closed.webp"),
      happy: require("@/assets/images/cat/ginger/eyes-happy.webp"),
    },
    faces: {
      tight: require("@/assets/images/cat/ginger/face-tight.webp"),
      same: require("@/assets/images/cat/ginger/face-same.webp"),
      softer: require("@/assets/images/cat/ginger/face-softer.webp"),
    },
  },
  grey: {
    body: require("@/assets/images/cat/grey/body.webp"),
    paws: require("@/assets/images/cat/grey/paws.webp"),
    tail: require("@/assets/images/cat/grey/tail.webp"),
    head: require("@/assets/images/cat/grey/head.webp"),
    eyes: {
      open: require("@/assets/images/cat/grey/eyes-open.webp"),
      half: require("@/assets/images/cat/grey/eyes-half.webp"),
      closed: require("@/assets/images/cat/grey/eyes-closed.webp"),
      happy: require("@/assets/images/cat/grey/eyes-happy.webp"),
    },
    faces: {
      tight: require("@/assets/images/cat/grey/face-tight.webp"),
      same: require("@/assets/images/cat/grey/face-same.webp"),
      softer: require("@/assets/images/cat/grey/face-softer.webp"),
    },
  },
  tuxedo: {
    body: require("@/assets/images/cat/tuxedo/body.webp"),
    paws: require("@/assets/images/cat/tuxedo/paws.webp"),
    tail: require("@/assets/images/cat/tuxedo/tail.webp"),
    head: require("@/assets/images/cat/tuxedo/head.webp"),
    eyes: {
      open: require("@/assets/images/cat/tuxedo/eyes-open.webp"),
      half: require("@/assets/images/cat/tuxedo/eyes-half.webp"),
      closed: require("@/assets/images/cat/tuxedo/eyes-closed.webp"),
      happy: require("@/assets/images/cat/tuxedo/eyes-happy.webp"),
    },
    faces: {
      tight: require("@/assets/images/cat/tuxedo/face-tight.webp"),
      same: require("@/assets/images/cat/tuxedo/face-same.webp"),
      softer: require("@/assets/images/cat/tuxedo/face-softer.webp"),
    },
  },
  calico: {
    body: require("@/assets/images/cat/calico/body.webp"),
    paws: require("@/assets/images/cat/calico/paws.webp"),
    tail: require("@/assets/images/cat/calico/tail.webp"),
    head: require("@/assets/images/cat/calico/head.webp"),
    eyes: {
      open: require("@/assets/images/cat/calico/eyes-open.webp"),
      half: require("@/assets/images/cat/calico/eyes-half.webp"),
      closed: require("@/assets/images/cat/calico/eyes-closed.webp"),
      happy: require("@/assets/images/cat/calico/eyes-happy.webp"),
    },
    faces: {
      tight: require("@/assets/images/cat/calico/face-tight.webp"),
      same: require("@/assets/images/cat/calico/face-same.webp"),
      softer: require("@/assets/images/cat/calico/face-softer.webp"),
    },
  },
  siamese: {
    body: require("@/assets/images/cat/siamese/body.webp"),
    paws: require("@/assets/images/cat/siamese/paws.webp"),
    tail: require("@/assets/images/cat/siamese/tail.webp"),
    head: require("@/assets/images/cat/siamese/head.webp"),
    eyes: {
      open: require("@/assets/images/cat/siamese/eyes-open.webp"),
      half: require("@/assets/images/cat/siamese/eyes-half.webp"),
      closed: require("@/assets/images/cat/siamese/eyes-closed.webp"),
      happy: require("@/assets/images/cat/siamese/eyes-happy.webp"),
    },
    faces: {
      tight: require("@/assets/images/cat/siamese/face-tight.webp"),
      same: require("@/assets/images/cat/siamese/face-same.webp"),
      softer: require("@/assets/images/cat/siamese/face-softer.webp"),
    },
  },
  black: {
    body: require("@/assets/images/cat/black/body.webp"),
    paws: require("@/assets/images/cat/black/paws.webp"),
    tail: require("@/assets/images/cat/black/tail.webp"),
    head: require("@/assets/images/cat/black/head.webp"),
    eyes: {
      open: require("@/assets/images/cat/black/eyes-open.webp"),
      half: require("@/assets/images/cat/black/eyes-half.webp"),
      closed: require("@/assets/images/cat/black/eyes-closed.webp"),
      happy: require("@/assets/images/cat/black/eyes-happy.webp"),
    },
    faces: {
      tight: require("@/assets/images/cat/black/face-tight.webp"),
      same: require("@/assets/images/cat/black/face-same.webp"),
      softer: require("@/assets/images/cat/black/face-softer.webp"),
    },
  },
};

export const CUSHION_IMAGES: Record<Cushion, ImageRequireSource> = {
  sage: require("@/assets/images/cushions/sage.webp"),
  mustard: require("@/assets/images/cushions/mustard.webp"),
  terracotta: require("@/assets/images/cushions/terracotta.webp"),
  plum: require("@/assets/images/cushions/plum.webp"),
};
