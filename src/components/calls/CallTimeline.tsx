import snoozeIcon from "@iconify-icons/mdi/alarm-snooze";
import bellIcon from "@iconify-icons/mdi/bell-ring";
import checkIcon from "@iconify-icons/mdi/check";
import minusIcon from "@iconify-icons/mdi/minus";
import pauseIcon from "@iconify-icons/mdi/pause";
import pawIcon from "@iconify-icons/mdi/paw";
import moonIcon from "@iconify-icons/mdi/weather-night";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, type IconSource } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import type { AgendaEntry, AgendaStatus } from "@/src/lib/calls/agenda";
import { selectFormatters } from "@/src/store/selectors/common";
import type { ColorName } from "@/src/ui/styles/colors";
import { RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

import { STATUS_LABELS } from "./statusLabels";

interface Marker {
  icon?: IconSource;
  iconColor?: ColorName;
  background: ColorName;
  border: ColorName;
}

const ACTIVE: Marker = {
  iconColor: "onPrimary",
  background: "primary",
  border: "primaryContainer",
};
const QUIET: Marker = {
  iconColor: "onSurfaceVariant",
  background: "surfaceVariant",
  border: "surfaceVariant",
};

const MARKERS: Record<AgendaStatus | "next", Marker> = {
  next: { ...ACTIVE, icon: pawIcon },
  delivered: { ...ACTIVE, icon: bellIcon },
  scheduled: { background: "surface", border: "outlineVariant" },
  answered: {
    icon: checkIcon,
    iconColor: "onSecondary",
    background: "secondary",
    border: "secondary",
  },
  snoozed: { ...QUIET, icon: snoozeIcon },
  missed: { ...QUIET, icon: minusIcon },
  held: { ...QUIET, icon: moonIcon },
  paused: { ...QUIET, icon: pauseIcon },
  earlier: QUIET,
  off: QUIET,
};

interface CallTimelineProps {
  entries: AgendaEntry[];
  /** The id of the upcoming entry to highlight. */
  nextId?: string;
}

/** The calls of one day as markers on a line, in rows of equal length. */
export function CallTimeline({ entries, nextId }: CallTimelineProps): ReactNode {
  const colors = useColors();
  const { formatTime } = useAppSelector(selectFormatters);
  const uses24HourClock = useAppSelector((state) => state.environment.uses24HourClock);
  const { fontScale } = useWindowDimensions();
  const maxColumnCount = Math.max(2, Math.round((uses24HourClock ? 6 : 4) / fontScale));
  const columnCount = Math.ceil(entries.length / Math.ceil(entries.length / maxColumnCount));
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  const lineStyle = { backgroundColor: colors.outlineVariant };

  return (
    <View role="list" style={styles.timeline}>
      {entries.map(({ id, time, status }, index) => {
        const isActive = id === nextId || status === "delivered";
        const { icon, iconColor, background, border } = MARKERS[id === nextId ? "next" : status];
        const markerColors = { backgroundColor: colors[background], borderColor: colors[border] };
        return (
          <View
            key={id}
            accessible
            role="listitem"
            aria-label={`${formatTime(time)}, ${STATUS_LABELS[status]}`}
            style={{ width }}
          >
            <View style={styles.track}>
              <View style={[styles.line, index > 0 && lineStyle]} />
              <View style={[styles.marker, isActive && styles.activeMarker, markerColors]}>
                {icon && <Icon icon={icon} size={14} color={iconColor} />}
              </View>
              <View style={[styles.line, index < entries.length - 1 && lineStyle]} />
            </View>
            <Text
              variant={status === "earlier" ? "caption" : "captionBold"}
              color={isActive ? "onSurface" : "onSurfaceVariant"}
              isCentered
            >
              {formatTime(time)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: "row", flexWrap: "wrap", rowGap: SMALL_GAP },
  track: { flexDirection: "row", alignItems: "center", height: 30 },
  line: { flex: 1, height: 2 },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  activeMarker: { width: 30, height: 30, borderWidth: 4 },
});
