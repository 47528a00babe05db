import type { ReactNode } from "react";
import type { SharedValue } from "react-native-reanimated";

import { PhaseLabel } from "@/src/app/session/PhaseLabel";
import { SessionControls } from "@/src/app/session/SessionControls";
import { SessionOverlay } from "@/src/app/session/SessionOverlay";
import type { CurrentPhase } from "@/src/app/session/useCurrentPhase";
import { Text } from "@/src/components/Text";
import { QUICK_PRESETS } from "@/src/constants/quickPresets";
import { useAppSelector } from "@/src/hooks/store";
import { type ActiveSession, getSessionTitle } from "@/src/lib/breathing/activeSession";
import { selectPatternsById } from "@/src/store/selectors/common";
import { DARK_COLORS } from "@/src/ui/styles/colors";

import { BreathProgress } from "./BreathProgress";
import { SkyText } from "./SkyText";

interface BreathingOverlayProps {
  session: ActiveSession;
  phase: CurrentPhase;
  position: SharedValue<number>;
}

export function BreathingOverlay({ session, phase, position }: BreathingOverlayProps): ReactNode {
  const { plan, patternId, quickPreset } = session;
  const patternName = useAppSelector((state) =>
    patternId && !quickPreset ? selectPatternsById(state).get(patternId)?.name : undefined,
  );
  const title = patternName ?? getSessionTitle(session);
  const breathNumber = Math.min(phase.breathIndex + 1, plan.breathCount);

  const header = (
    <SkyText
      clearHeight={quickPreset ? 226 : 206}
      header={<BreathProgress plan={plan} position={position} />}
    >
      <PhaseLabel
        session={session}
        phaseName={phase.name}
        position={position}
        color={DARK_COLORS.onSurface}
      />
      <Text isCentered>{`${title} · breath ${breathNumber} of ${plan.breathCount}`}</Text>
      {quickPreset && (
        <Text variant="small" color="onPrimaryContainer" isCentered>
          {QUICK_PRESETS[quickPreset].guidance}
        </Text>
      )}
    </SkyText>
  );

  return (
    <SessionOverlay header={header}>
      <SessionControls session={session} color={DARK_COLORS.onSurface} />
    </SessionOverlay>
  );
}
