import wavesIcon from "@iconify-icons/mdi/waves";
import type { ReactNode } from "react";

import { Button } from "@/src/components/Button";
import { CatMessage } from "@/src/components/CatMessage";
import { useAppDispatch } from "@/src/hooks/store";
import { formatCount } from "@/src/lib/formatters";
import { startSession } from "@/src/store/session/startSession";

interface JourneyMessageProps {
  hasHistory: boolean;
  /** In the selected range. None of them has a feeling. */
  sessionCount: number;
}

function getTexts({ hasHistory, sessionCount }: JourneyMessageProps): {
  title: string;
  message?: string;
} {
  if (!hasHistory) return { title: "Do your first three breaths to start your Journey." };
  if (sessionCount === 0) {
    return {
      title: "A quiet 7 days",
      message: "Your earlier sessions are safe. Three breaths will bring the charts back.",
    };
  }
  return {
    title: `${formatCount(sessionCount, "session")}, no feelings yet`,
    message: "After your next three breaths, tap tight, same or softer to see what helps.",
  };
}

/** Shown when there is no feeling to chart. */
export function JourneyMessage(props: JourneyMessageProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <CatMessage {...getTexts(props)}>
      <Button
        label="Three breaths"
        icon={wavesIcon}
        onPress={() => dispatch(startSession({ kind: "threeBreaths", source: "home" }))}
      />
    </CatMessage>
  );
}
