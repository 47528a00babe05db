import closeIcon from "@iconify-icons/mdi/close";
import pauseIcon from "@iconify-icons/mdi/pause";
import playIcon from "@iconify-icons/mdi/play";
import volumeOffIcon from "@iconify-icons/mdi/volume-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconSource } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useAppDispatch } from "@/src/hooks/store";
import { useIsWideLayout } from "@/src/hooks/useIsWideLayout";
import { useServices } from "@/src/hooks/useServices";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";
import { toggleSessionPause } from "@/src/store/session/controls";
import { leaveSession } from "@/src/store/session/finishSession";
import { DARK_COLORS, WIND_DOWN_COLORS } from "@/src/ui/styles/colors";
import { GAP, RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

const QUIET_BACKGROUND_ALPHA = "24";

interface RoundControlProps {
  label: string;
  icon: IconSource;
  /** A six-digit hex colour. */
  color: string;
  isFilled?: boolean;
  onPress: () => void;
}

function RoundControl({ label, icon, color, isFilled, onPress }: RoundControlProps): ReactNode {
  const backgroundColor = isFilled ? color : `${color}${QUIET_BACKGROUND_ALPHA}`;
  return (
    <Touchable label={label} onPress={onPress} style={styles.control}>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon icon={icon} size={26} fill={isFilled ? WIND_DOWN_COLORS.background : color} />
      </View>
      <Text variant="smallBold" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface SessionControlsProps {
  session: ActiveSession;
  color: string;
}

export function SessionControls({ session, color }: SessionControlsProps): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const isWide = useIsWideLayout();
  const resumeLabel = session.position === 0 ? "Start" : "Resume";

  return (
    <View style={styles.stack}>
      {!session.hasSound && (
        <View role="status" style={styles.notice}>
          <Icon icon={volumeOffIcon} size={18} fill={color} />
          <Text variant="small" style={[styles.noticeText, { color }]}>
            Sound is off. Follow the glow.
          </Text>
        </View>
      )}
      <View style={styles.row}>
        <RoundControl
          label={session.isPaused ? resumeLabel : "Pause"}
          icon={session.isPaused ? playIcon : pauseIcon}
          color={color}
          isFilled={session.isPaused}
          onPress={() => dispatch(toggleSessionPause())}
        />
        <RoundControl
          label="End"
          icon={closeIcon}
          color={color}
          onPress={() => dispatch(leaveSession())}
        />
      </View>
      {device.platform === "web" && isWide && (
        <Text variant="caption" style={{ color }}>
          Space pauses · Esc ends
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: "center", gap: GAP },
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SMALL_GAP,
    paddingHorizontal: 14,
    paddingVertical: SMALL_GAP,
    borderRadius: RADIUS.chip,
    backgroundColor: DARK_COLORS.backdrop,
  },
  noticeText: { flexShrink: 1 },
  row: { flexDirection: "row", justifyContent: "center", gap: GAP },
  control: { minWidth: 84, alignItems: "center", gap: 6, borderRadius: RADIUS.chip },
  circle: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
