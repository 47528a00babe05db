import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, type ReactNode, useState } from "react";
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { Appearance } from "@/src/constants/appearance";

import { Cat } from "./Cat";
import type { CatEyes } from "./CatFigure";
import { getRoomImage } from "./roomImages";
import { getRoomLayout, type Size } from "./roomLayout";

const WALL_FADE_HEIGHT = 28;

interface RoomProps {
  appearance: Appearance;
  isNight: boolean;
  /** Defaults to open by day and closed at night. */
  eyes?: CatEyes;
  /** The height at the top that must stay plain wall, because `children` draw text there. */
  wallHeight?: number;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Room({
  appearance,
  isNight,
  eyes = isNight ? "closed" : "open",
  wallHeight = 0,
  style = styles.fill,
  children,
}: RoomProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const { source, wallColor } = getRoomImage(appearance.room, isNight);
  const layout = size && getRoomLayout(size, wallHeight);

  return (
    <View
      style={[styles.room, { backgroundColor: wallColor }, style]}
      onLayout={({ nativeEvent }) => {
        // A screen that a navigator hides can report an empty layout.
        if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout);
      }}
    >
      {layout && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={source} fadeDuration={0} style={[styles.positioned, layout.image]} />
          {layout.wallExtensionHeight > 0 && (
            <LinearGradient
              colors={[wallColor, `${wallColor}00`]}
              locations={[
                layout.wallExtensionHeight / (layout.wallExtensionHeight + WALL_FADE_HEIGHT),
                1,
              ]}
              style={{ height: layout.wallExtensionHeight + WALL_FADE_HEIGHT }}
            />
          )}
          <View style={[styles.positioned, layout.cat]}>
            <Image
              source={require("@/assets/images/cushions/shadow.webp")}
              fadeDuration={0}
              resizeMode="stretch"
              style={styles.shadow}
            />
            <Cat
              breed={appearance.breed}
              cushion={appearance.cushion}
              width={layout.cat.width}
              eyes={eyes}
              isNight={isNight}
            />
          </View>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { overflow: "hidden" },
  fill: { flex: 1 },
  positioned: { position: "absolute" },
  shadow: { position: "absolute", left: "-4%", top: "76%", width: "109%", height: "33%" },
});
