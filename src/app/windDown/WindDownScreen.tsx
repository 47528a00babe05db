import closeIcon from "@iconify-icons/mdi/close";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTrackPreparation } from "@/src/app/session/useTrackPreparation";
import { Room } from "@/src/components/artwork/Room";
import { RoomSheet } from "@/src/components/artwork/RoomSheet";
import { Button } from "@/src/components/Button";
import { DarkTheme } from "@/src/components/DarkTheme";
import { IconButton } from "@/src/components/IconButton";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useIsWideLayout } from "@/src/hooks/useIsWideLayout";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { selectWindDownPlan } from "@/src/store/session/selectors";
import { startSession } from "@/src/store/session/startSession";
import { DARK_COLORS } from "@/src/ui/styles/colors";
import { COLUMN_MAX_WIDTH, GAP, SCREEN_PADDING, SMALL_GAP } from "@/src/ui/styles/layout";

import { WindDownOptions } from "./WindDownOptions";

const MIN_ROOM_HEIGHT = 210;

/** A component of its own, so that Begin does not render the screen again before the sound starts. */
function TrackPreparer(): ReactNode {
  useTrackPreparation((state) => [selectWindDownPlan(state)]);
  return null;
}

export default function WindDownScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const appearance = useAppSelector(selectAppearance);

  const beginButton = (
    <Button
      label="Begin"
      onPress={() => dispatch(startSession({ kind: "windDown", source: "home" }))}
    />
  );
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, SCREEN_PADDING) };
  const panelMargins = { marginTop: insets.top, marginRight: insets.right };

  return (
    <DarkTheme>
      <TrackPreparer />
      <View style={[styles.screen, isWide && styles.row]}>
        <View style={[styles.close, { top: insets.top + 4, left: insets.left + SMALL_GAP }]}>
          <IconButton
            label="Close"
            icon={closeIcon}
            background="backdrop"
            onPress={navigation.goBack}
          />
        </View>
        {isWide ? (
          <>
            <Room appearance={appearance} isNight />
            <ScrollView
              style={[styles.panel, panelMargins]}
              contentContainerStyle={[styles.panelContent, bottomPadding]}
            >
              <WindDownOptions />
              {beginButton}
            </ScrollView>
          </>
        ) : (
          <>
            <RoomSheet
              appearance={appearance}
              isNight
              header={null}
              minSceneHeight={MIN_ROOM_HEIGHT}
            >
              <View style={[styles.column, styles.options]}>
                <WindDownOptions />
              </View>
            </RoomSheet>
            <View style={[styles.column, styles.footer, bottomPadding]}>{beginButton}</View>
          </>
        )}
      </View>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  row: { flexDirection: "row" },
  close: { position: "absolute", zIndex: 1 },
  panel: { flexGrow: 0, width: 440 },
  panelContent: { flexGrow: 1, justifyContent: "center", gap: 16, padding: 32 },
  options: { paddingTop: SCREEN_PADDING, paddingBottom: 4 },
  column: {
    width: "100%",
    maxWidth: COLUMN_MAX_WIDTH,
    alignSelf: "center",
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
  },
  footer: { paddingTop: GAP },
});
