import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/components/Badge";
import { CallActions } from "@/src/components/calls/CallActions";
import { STATUS_LABELS } from "@/src/components/calls/statusLabels";
import { Text } from "@/src/components/Text";
import type { Tone } from "@/src/components/tones";
import { MINUTE_MS } from "@/src/constants/time";
import { useAppSelector } from "@/src/hooks/store";
import type { AgendaEntry, AgendaStatus } from "@/src/lib/calls/agenda";
import { selectFormatters, selectNow } from "@/src/store/selectors/common";
import { GAP, SMALL_GAP } from "@/src/ui/styles/layout";

const STATUS_TONES: Partial<Record<AgendaStatus, Tone>> = {
  answered: "secondary",
  delivered: "primary",
};

const DIMMED_STATUSES: AgendaStatus[] = ["earlier", "paused", "off"];

/** Counts between whole minutes, so that the result agrees with the times on screen. */
function formatCountdown(time: number, now: number): string {
  const minutes = Math.floor(time / MINUTE_MS) - Math.floor(now / MINUTE_MS);
  return minutes < 60 ? `In ${Math.max(1, minutes)} min` : `In ${Math.round(minutes / 60)} h`;
}

interface CallRowProps {
  entry: AgendaEntry;
  isNext: boolean;
}

export function CallRow({ entry, isNext }: CallRowProps): ReactNode {
  const { id, time, status, usualAnswerMinute } = entry;
  const { formatTime, formatMinuteOfDay } = useAppSelector(selectFormatters);
  const now = useAppSelector(selectNow);
  const statusLabel = isNext ? formatCountdown(time, now) : STATUS_LABELS[status];
  const reason =
    usualAnswerMinute !== null &&
    `You usually answer around ${formatMinuteOfDay(usualAnswerMinute)}`;
  const note = status === "held" ? "Focus kept this one quiet" : reason;
  const label = [formatTime(time), statusLabel, note].filter(Boolean).join(", ");

  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={label} style={styles.summary}>
        <View style={styles.texts}>
          <Text
            variant="heading"
            color={DIMMED_STATUSES.includes(status) ? "onSurfaceVariant" : "onSurface"}
          >
            {formatTime(time)}
          </Text>
          {note && (
            <Text variant="small" color="onSurfaceVariant">
              {note}
            </Text>
          )}
        </View>
        <Badge label={statusLabel} tone={isNext ? "primary" : STATUS_TONES[status]} />
      </View>
      {status === "delivered" && <CallActions callId={id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SMALL_GAP, paddingVertical: GAP },
  summary: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP },
  texts: { flex: 1 },
});
