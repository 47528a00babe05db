import wavesIcon from "@iconify-icons/mdi/waves";
import type { ReactNode } from "react";

import { Button } from "@/src/components/Button";
import { PermissionBanner } from "@/src/components/calls/PermissionBanner";
import { TodayCallsCard } from "@/src/components/calls/TodayCallsCard";
import { useAppDispatch } from "@/src/hooks/store";
import { startSession } from "@/src/store/session/startSession";

/** The main action, with today's calls below it or the reason that there are none above it. */
export function ThreeBreathsSection(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <>
      <PermissionBanner />
      <Button
        label="Three breaths"
        icon={wavesIcon}
        onPress={() => dispatch(startSession({ kind: "threeBreaths", source: "home" }))}
      />
      <TodayCallsCard />
    </>
  );
}
