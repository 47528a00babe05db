import type { ImageRequireSource } from "react-native";

import type { Cushion, RoomName } from "@/src/constants/appearance";

/** Empty cushions, 372x108 pixels. */
export const CUSHION_THUMBNAILS: Record<Cushion, ImageRequireSource> = {
  sage: require("@/assets/images/cushions/sage-empty.webp"),
  mustard: require("@/assets/images/cushions/mustard-empty.webp"),
  terracotta: require("@/assets/images/cushions/terracotta-empty.webp"),
  plum: require("@/assets/images/cushions/plum-empty.webp"),
};

/** Empty rooms, 320x256 pixels. */
export const ROOM_THUMBNAILS: Record<RoomName, Record<"day" | "night", ImageRequireSource>> = {
  seaside: {
    day: require("@/assets/images/rooms/seaside-day-thumbnail.webp"),
    night: require("@/assets/images/rooms/seaside-night-thumbnail.webp"),
  },
  library: {
    day: require("@/assets/images/rooms/library-day-thumbnail.webp"),
    night: require("@/assets/images/rooms/library-night-thumbnail.webp"),
  },
  greenhouse: {
    day: require("@/assets/images/rooms/greenhouse-day-thumbnail.webp"),
    night: require("@/assets/images/rooms/greenhouse-night-thumbnail.webp"),
  },
  winter: {
    day: require("@/assets/images/rooms/winter-day-thumbnail.webp"),
    night: require("@/assets/images/rooms/winter-night-thumbnail.webp"),
  },
};
