import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenStatusBar } from "@/src/components/ScreenStatusBar";
import type { Appearance } from "@/src/constants/appearance";
import { useColors } from "@/src/hooks/useColors";
import { RADIUS } from "@/src/ui/styles/layout";

import type { CatEyes } from "./CatFigure";
import { Room } from "./Room";
import { getRoomImage } from "./roomImages";

interface RoomSheetProps extends Pick<ScrollViewProps, "onLayout" | "onContentSizeChange"> {
  appearance: Appearance;
  isNight: boolean;
  eyes?: CatEyes;
  /** Drawn on the wall, below the status bar. */
  header: ReactNode;
  /** The least height of the room below `header`. The screen scrolls if the sheet needs more. */
  minSceneHeight: number;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling screen with the room at its top edge and `children` on a sheet below. */
export function RoomSheet({
  appearance,
  isNight,
  eyes,
  header,
  minSceneHeight,
  children,
  ...scrollViewProps
}: RoomSheetProps): ReactElement {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const { wallColor } = getRoomImage(appearance.room, isNight);
  const sideInsets = { paddingLeft: left, paddingRight: right };

  return (
    <View style={styles.fill}>
      <ScreenStatusBar isOverDark={isNight} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.grow}
        {...scrollViewProps}
      >
        <Room
          appearance={appearance}
          isNight={isNight}
          eyes={eyes}
          wallHeight={headerHeight}
          style={styles.grow}
        >
          <View
            style={[sideInsets, { paddingTop: top }]}
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          >
            {header}
          </View>
          <View style={{ height: minSceneHeight }} />
        </Room>
        <View style={[styles.sheet, sideInsets, { backgroundColor: colors.background }]}>
          {children}
        </View>
      </ScrollView>
      {isScrolled && (
        <View style={[styles.statusBarCover, { height: top, backgroundColor: wallColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  sheet: {
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  statusBarCover: { position: "absolute", top: 0, left: 0, right: 0 },
});
