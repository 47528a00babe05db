import type { ReactNode } from "react";

import { PermissionBanner } from "@/src/components/calls/PermissionBanner";
import { Columns } from "@/src/components/Columns";
import { Screen } from "@/src/components/Screen";

import { AdaptiveTimingCard } from "./AdaptiveTimingCard";
import { DeliveryCard } from "./DeliveryCard";
import { ScheduleSection } from "./ScheduleSection";
import { SoundSection } from "./SoundSection";
import { TodaySection } from "./TodaySection";

export default function CallsScreen(): ReactNode {
  return (
    <Screen title="Calls" hasColumns>
      <PermissionBanner />
      <Columns
        first={
          <>
            <TodaySection />
            <ScheduleSection />
          </>
        }
        second={
          <>
            <SoundSection />
            <AdaptiveTimingCard />
            <DeliveryCard />
          </>
        }
      />
    </Screen>
  );
}
