import { useWindowDimensions } from "react-native";

const MAX_SHORT_HEIGHT = 480;

/** Returns whether there is no room for text above the cat, as on a phone on its side. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height <= MAX_SHORT_HEIGHT && width > height;
}
