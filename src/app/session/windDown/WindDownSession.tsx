import type { ReactNode } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { useBreathing } from "@/src/app/session/useBreathing";
import type { ActiveSession } from "@/src/lib/breathing/activeSession";
import { getDimLevel } from "@/src/lib/breathing/windDown";

import { GoodNightOverlay } from "./GoodNightOverlay";
import { WarmGlowScene } from "./WarmGlowScene";
import { WindDownOverlay } from "./WindDownOverlay";

/** Wind down, and then "Good night", over one continuous scene. */
export function WindDownSession({ session }: { session: ActiveSession }): ReactNode {
  const { phase, position, breathLevel } = useBreathing(session);
  const dimLevel = useDerivedValue(() => getDimLevel(position.get()));

  return (
    <>
      <WarmGlowScene breathLevel={breathLevel} dimLevel={dimLevel} />
      {session.completedAt === null ? (
        <WindDownOverlay session={session} phase={phase} position={position} dimLevel={dimLevel} />
      ) : (
        <GoodNightOverlay />
      )}
    </>
  );
}
