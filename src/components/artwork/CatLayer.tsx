import type { ReactElement } from "react";
import { Image, type ImageRequireSource, StyleSheet } from "react-native";

import { LAYER_FRAMES, scaleFrame } from "./catGeometry";

// A translucent tinted copy approximates a multiply by #CCB3BD, which matches the night rooms.
// `mixBlendMode` is not available on every supported Android version.
const NIGHT_TINT_COLOR = "#2E0018";
const NIGHT_TINT_OPACITY = 0.27;

interface CatLayerProps {
  name: keyof typeof LAYER_FRAMES;
  source: ImageRequireSource;
  /** Points per canvas pixel. */
  scale: number;
  isNight: boolean;
}

export function CatLayer({ name, source, scale, isNight }: CatLayerProps): ReactElement {
  const frame = scaleFrame(LAYER_FRAMES[name], scale);

  return (
    <>
      <Image source={source} fadeDuration={0} style={[styles.image, frame]} />
      {isNight && (
        <Image
          source={source}
          fadeDuration={0}
          tintColor={NIGHT_TINT_COLOR}
          style={[styles.image, styles.nightTint, frame]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute" },
  nightTint: { opacity: NIGHT_TINT_OPACITY },
});
