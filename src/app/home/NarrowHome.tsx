import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RoomSheet } from "@/src/components/artwork/RoomSheet";
import { useRoomProps } from "@/src/hooks/useRoomProps";
import { GAP, SCREEN_PADDING, SMALL_GAP } from "@/src/ui/styles/layout";

import { Greeting } from "./Greeting";
import { LetterButton } from "./LetterButton";
import { QuickSessionChips } from "./QuickSessionChips";
import { ThreeBreathsSection } from "./ThreeBreathsSection";
import { WindDownButton } from "./WindDownButton";

/** From this window width, as on a tablet in portrait, the sheet has two columns. */
const TABLET_WIDTH = 700;

export function NarrowHome(): ReactNode {
  const roomProps = useRoomProps();
  const { width, height } = useWindowDimensions();
  const isTablet = width >= TABLET_WIDTH;
  const columnStyle = [styles.stack, isTablet && styles.tabletColumn];

  return (
    <RoomSheet
      {...roomProps}
      minSceneHeight={Math.min(width * 0.68, height * 0.45)}
      header={
        <View style={[styles.header, isTablet && styles.tabletHeader]}>
          <Greeting isNight={roomProps.isNight} isLarge={isTablet} />
          <LetterButton />
        </View>
      }
    >
      <View style={isTablet ? styles.tabletActions : [styles.stack, styles.actions]}>
        <View style={columnStyle}>
          <ThreeBreathsSection />
        </View>
        <View style={columnStyle}>
          <QuickSessionChips />
          <WindDownButton />
        </View>
      </View>
    </RoomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: GAP,
    paddingBottom: 4,
  },
  stack: { gap: SMALL_GAP },
  actions: { paddingHorizontal: SCREEN_PADDING, paddingTop: 16, paddingBottom: GAP },
  tabletHeader: { paddingHorizontal: 32, paddingTop: 32 },
  tabletActions: { flexDirection: "row", gap: SCREEN_PADDING, padding: 32 },
  tabletColumn: { flex: 1 },
});
