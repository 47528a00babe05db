import pawIcon from "@iconify-icons/mdi/paw";
import type { ReactNode } from "react";

import { Notice } from "@/src/components/Notice";
import { describeSchedule, getScheduleError } from "@/src/lib/calls/schedule";
import type { Schedule } from "@/src/lib/records/callSettings";

/** Renders nothing for an invalid `schedule`, whose error `ScheduleEditor` shows. */
export function ScheduleSummary({ schedule }: { schedule: Schedule }): ReactNode {
  if (getScheduleError(schedule)) return null;
  return <Notice icon={pawIcon} message={describeSchedule(schedule)} />;
}
