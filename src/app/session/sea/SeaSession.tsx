import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useBreathing } from "@/src/app/session/useBreathing";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";

import { BreathingOverlay } from "./BreathingOverlay";
import { FeelingOverlay } from "./FeelingOverlay";
import { getSeaLayout } from "./seaLayout";
import { SeaScene } from "./SeaScene";

/** Three breaths or a quick session, and then Feeling, over one continuous scene. */
export function SeaSession({ session }: { session: ActiveSession }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { phase, position, breathLevel } = useBreathing(session);
  const isCompleted = session.completedAt !== null;
  const breathingEyes = session.isPaused || phase.name === "leadIn" ? "open" : "closed";

  return (
    <>
      <SeaScene
        layout={getSeaLayout(width, height)}
        breathLevel={breathLevel}
        eyes={isCompleted ? "happy" : breathingEyes}
        isRaised={isCompleted}
      />
      {isCompleted ? (
        <FeelingOverlay />
      ) : (
        <BreathingOverlay session={session} phase={phase} position={position} />
      )}
    </>
  );
}
