import { addDays } from "date-fns/addDays";
import { nextMonday } from "date-fns/nextMonday";
import { set } from "date-fns/set";
import type { ReactNode } from "react";

import { HOUR_MS, MINUTE_MS } from "@/src/constants/time";
import { useAppSelector } from "@/src/hooks/store";
import { selectFormatters, selectNow } from "@/src/store/selectors/common";

import { ControlGroup, type ControlsProps } from "./ControlGroup";

export function ClockControls({ services: { clock } }: ControlsProps): ReactNode {
  const now = useAppSelector(selectNow);
  const { formatLongDate, formatTime } = useAppSelector(selectFormatters);

  return (
    <ControlGroup
      title="Clock"
      description={`${formatLongDate(now)}, ${formatTime(now)}`}
      actions={{
        "+10 min": () => clock.setTime(clock.getTime() + 10 * MINUTE_MS),
        "+1 hour": () => clock.setTime(clock.getTime() + HOUR_MS),
        "+1 day": () => clock.setTime(addDays(clock.getTime(), 1).getTime()),
        "Next Monday, 08:00": () =>
          clock.setTime(set(nextMonday(now), { hours: 8, minutes: 0 }).getTime()),
        "Real time": clock.reset,
      }}
    />
  );
}
