import alertIcon from "@iconify-icons/mdi/alert-circle-outline";
import batteryIcon from "@iconify-icons/mdi/battery-heart-variant";
import bellOffIcon from "@iconify-icons/mdi/bell-off-outline";
import bellIcon from "@iconify-icons/mdi/bell-ring-outline";
import checkIcon from "@iconify-icons/mdi/check-circle-outline";
import clockIcon from "@iconify-icons/mdi/clock-alert-outline";
import mutedIcon from "@iconify-icons/mdi/volume-off";
import type { ReactNode } from "react";

import { ListCard } from "@/src/components/Card";
import { ListRow, type ListRowProps } from "@/src/components/ListRow";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import type { DeliveryIssue } from "@/src/services/pushService";
import { openCallSettings } from "@/src/store/calls/permission";
import { reconcileSchedule } from "@/src/store/calls/reconcileSchedule";
import { selectIsPermissionMissing, selectUpcomingCallTimes } from "@/src/store/calls/selectors";
import { sendTestCall } from "@/src/store/calls/thunks";
import { selectFormatters } from "@/src/store/selectors/common";

const ISSUE_ROWS: Record<DeliveryIssue, ListRowProps> = {
  channelBlocked: {
    icon: bellOffIcon,
    title: "Calls with this sound are blocked",
    description: "Turn them back on in settings.",
  },
  soundOff: {
    icon: mutedIcon,
    title: "Calls are muted",
    description: "Allow their sound in settings.",
  },
  inexactAlarms: {
    icon: clockIcon,
    title: "Calls may be up to an hour late",
    description: "Allow alarms and reminders to get them on time.",
  },
  batteryRestricted: {
    icon: batteryIcon,
    title: "Battery saving may stop calls",
    description: "If calls go missing, turn off battery optimisation for Purrtide.",
  },
};

function StatusRow(): ReactNode {
  const dispatch = useAppDispatch();
  const isBrowser = useServices().device.platform === "web";
  const hasFailed = useAppSelector((state) => state.delivery.hasFailed);
  const lastCallTime = useAppSelector((state) => selectUpcomingCallTimes(state).at(-1));
  const { formatLongDate } = useAppSelector(selectFormatters);

  if (hasFailed) {
    return (
      <ListRow
        icon={alertIcon}
        title="Some calls couldn't be set"
        description="Try again"
        onPress={() => void dispatch(reconcileSchedule())}
      />
    );
  }
  const readyUntil = lastCallTime ? `Ready until ${formatLongDate(lastCallTime)}` : undefined;
  return (
    <ListRow
      icon={checkIcon}
      title="Calls are set"
      description={isBrowser ? "Here, calls come only while Purrtide is open." : readyUntil}
    />
  );
}

/** The test call, until when calls are set, and each system setting that is in their way. */
export function DeliveryCard(): ReactNode {
  const dispatch = useAppDispatch();
  const isPermissionMissing = useAppSelector(selectIsPermissionMissing);
  const issues = useAppSelector((state) => state.delivery.issues);

  // The permission banner, at the top of the screen, is the status then.
  if (isPermissionMissing) return null;
  return (
    <ListCard>
      <ListRow
        icon={bellIcon}
        title="Send a test call"
        onPress={() => void dispatch(sendTestCall())}
      />
      {!issues.includes("channelBlocked") && <StatusRow />}
      {issues.map((issue) => (
        <ListRow
          key={issue}
          {...ISSUE_ROWS[issue]}
          onPress={() => void dispatch(openCallSettings(issue))}
        />
      ))}
    </ListCard>
  );
}
