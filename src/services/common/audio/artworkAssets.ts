import type { Breed } from "@/src/constants/appearance";

/** The square pictures of the lock-screen controls. */
export const ARTWORK_ASSETS: Record<Breed, number> = {
  ginger: require("@/assets/images/lockScreen/ginger.jpg"),
  grey: require("@/assets/images/lockScreen/grey.jpg"),
  tuxedo: require("@/assets/images/lockScreen/tuxedo.jpg"),
  calico: require("@/assets/images/lockScreen/calico.jpg"),
  siamese: require("@/assets/images/lockScreen/siamese.jpg"),
  black: require("@/assets/images/lockScreen/black.jpg"),
};
