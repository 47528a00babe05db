import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { ANSWER_TIMEOUT_MS } from "@/src/lib/calls/callState";
import type { PushPermission } from "@/src/services/pushService";
import { reconcileSchedule } from "@/src/store/calls/reconcileSchedule";
import { selectToday } from "@/src/store/calls/selectors";
import { selectFormatters } from "@/src/store/selectors/common";
import { toastShown } from "@/src/store/slices/toastSlice";

import { ControlGroup, type ControlsProps } from "./ControlGroup";

export function CallControls({ services: { clock, push }, closePanel }: ControlsProps): ReactNode {
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.delivery.permission);
  const { deliveredCall, nextCall } = useAppSelector(selectToday);
  const { formatWeekday, formatTime } = useAppSelector(selectFormatters);

  function moveClock(time: number | undefined): void {
    closePanel();
    if (time === undefined)
      dispatch(toastShown("No call is planned. Onboard and grant permission."));
    else clock.setTime(time);
  }

  function lapseCall(): void {
    const call = deliveredCall ?? nextCall;
    moveClock(call && Math.max(call.scheduledAt, clock.getTime()) + ANSWER_TIMEOUT_MS);
  }

  function setPermission(newPermission: PushPermission): void {
    push.setPermission(newPermission);
    void dispatch(reconcileSchedule());
  }

  function setIssues(...issues: Parameters<typeof push.setIssues>[0]): void {
    push.setIssues(issues);
    void dispatch(reconcileSchedule());
  }

  const nextTime = nextCall?.scheduledAt;
  const next = nextTime ? `${formatWeekday(nextTime)}, ${formatTime(nextTime)}` : "none";
  return (
    <ControlGroup
      title="Calls"
      description={`Permission: ${permission}. Next call: ${next}. Firing it moves the clock there.`}
      actions={{
        "Fire next call": () => moveClock(nextTime),
        "Let it lapse": lapseCall,
        "Deny permission": () => setPermission("denied"),
        "Grant permission": () => setPermission("granted"),
        "Restrict delivery": () => setIssues("soundOff", "inexactAlarms", "batteryRestricted"),
        "Lift restrictions": () => setIssues(),
      }}
    />
  );
}
