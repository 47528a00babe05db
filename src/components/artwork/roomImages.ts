import type { ImageRequireSource } from "react-native";

import type { RoomName } from "@/src/constants/appearance";
import { DARK_COLORS, LIGHT_COLORS } from "@/src/ui/styles/colors";

interface RoomImage {
  source: ImageRequireSource;
  /** The mean colour of the image's top edge, as `#RRGGBB`. */
  wallColor: string;
}

const ROOM_IMAGES: Record<RoomName, { day: RoomImage; night: RoomImage }> = {
  seaside: {
    day: { source: require("@/assets/images/rooms/seaside-day.webp"), wallColor: "#F7E3C5" },
    night: { source: require("@/assets/images/rooms/seaside-night.webp"), wallColor: "#1D2240" },
  },
  library: {
    day: { source: require("@/assets/images/rooms/library-day.webp"), wallColor: "#F5E7CE" },
    night: { source: require("@/assets/images/rooms/library-night.webp"), wallColor: "#1F2544" },
  },
  greenhouse: {
    day: { source: require("@/assets/images/rooms/greenhouse-day.webp"), wallColor: "#F6EDD0" },
    night: { source: require("@/assets/images/rooms/greenhouse-night.webp"), wallColor: "#1C2341" },
  },
  winter: {
    day: { source: require("@/assets/images/rooms/winter-day.webp"), wallColor: "#F5E6CF" },
    night: { source: require("@/assets/images/rooms/winter-night.webp"), wallColor: "#1E2343" },
  },
};

export function getRoomImage(room: RoomName, isNight: boolean): RoomImage {
  return ROOM_IMAGES[room][isNight ? "night" : "day"];
}

/** Text on the wall follows the room's lighting, not the colour theme. */
export function getRoomTextColor(isNight: boolean): string {
  return isNight ? DARK_COLORS.onSurface : LIGHT_COLORS.onSurface;
}
