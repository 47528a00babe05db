import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { CatEyes } from "@/src/components/artwork/CatFigure";
import { Room } from "@/src/components/artwork/Room";
import { ScreenStatusBar } from "@/src/components/ScreenStatusBar";
import type { Appearance } from "@/src/constants/appearance";
import { useColors } from "@/src/hooks/useColors";
import {
  COLUMN_MAX_WIDTH,
  GAP,
  RADIUS,
  SCREEN_PADDING,
  SMALL_GAP,
  TOUCH_TARGET,
} from "@/src/ui/styles/layout";

const HEADER_HEIGHT = TOUCH_TARGET + SMALL_GAP;
const MIN_ROOM_HEIGHT = 120;
const SIDE_SHEET_WIDTH = 480;

interface RoomScreenProps {
  appearance: Appearance;
  isNight: boolean;
  eyes?: CatEyes;
  /** The row of controls at the top of the room. */
  header: ReactNode;
  /** Keeps plain wall behind `header`, for text and for buttons without a background. */
  hasHeaderWall?: boolean;
  /** The least height of the sheet. It grows with `children` until the room is at its smallest. */
  minSheetHeight: number;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The cat's room with a scrolling sheet below it, or beside it in a landscape window.
 * Unlike in `RoomSheet`, the room never scrolls away, so it works as a live preview.
 */
export function RoomScreen({
  header,
  hasHeaderWall = false,
  minSheetHeight,
  footer,
  children,
  ...roomProps
}: RoomScreenProps): ReactNode {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const wallHeight = hasHeaderWall ? insets.top + HEADER_HEIGHT : 0;
  const minRoomHeight = Math.max(wallHeight, insets.top) + MIN_ROOM_HEIGHT;
  const remainingHeight = Math.min(height - minSheetHeight - insets.bottom, width * 0.8);
  const maxRoomHeight = Math.max(minRoomHeight, remainingHeight);

  const sheetStyle = isLandscape
    ? { width: Math.min(SIDE_SHEET_WIDTH, width * 0.55), paddingTop: insets.top }
    : [
        styles.bottomSheet,
        { minHeight: height - maxRoomHeight, maxHeight: height - minRoomHeight },
      ];
  const columnStyle = [styles.column, isLandscape && styles.sideColumn];

  return (
    <View style={[styles.fill, isLandscape && styles.row, { backgroundColor }]}>
      <ScreenStatusBar isOverDark={roomProps.isNight} />
      <Room {...roomProps} wallHeight={wallHeight}>
        <View style={[styles.header, { marginTop: insets.top, marginLeft: insets.left }]}>
          {header}
        </View>
      </Room>
      <View
        style={[
          sheetStyle,
          { backgroundColor, paddingRight: insets.right, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView contentContainerStyle={[columnStyle, styles.content]}>{children}</ScrollView>
        {footer && <View style={[columnStyle, styles.footer]}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SMALL_GAP,
  },
  bottomSheet: {
    flexShrink: 1,
    overflow: "hidden",
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  column: {
    width: "100%",
    maxWidth: COLUMN_MAX_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SCREEN_PADDING,
  },
  sideColumn: { justifyContent: "center", paddingHorizontal: 32 },
  content: { flexGrow: 1, gap: GAP, paddingTop: SCREEN_PADDING, paddingBottom: SMALL_GAP },
  footer: { paddingTop: SMALL_GAP, paddingBottom: SCREEN_PADDING },
});
