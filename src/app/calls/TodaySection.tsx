import pauseIcon from "@iconify-icons/mdi/pause-circle-outline";
import playIcon from "@iconify-icons/mdi/play-circle-outline";
import type { ReactNode } from "react";

import { CatFace } from "@/src/components/artwork/CatFace";
import { useTodaySummary } from "@/src/components/calls/useTodaySummary";
import { ListCard } from "@/src/components/Card";
import { ListRow } from "@/src/components/ListRow";
import { Section } from "@/src/components/Section";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { selectIsPermissionMissing } from "@/src/store/calls/selectors";
import { pauseCallsForToday } from "@/src/store/calls/thunks";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { callsResumed } from "@/src/store/slices/callsSlice";

import { CallRow } from "./CallRow";
import { useSettledToday } from "./useSettledToday";

export function TodaySection(): ReactNode {
  const dispatch = useAppDispatch();
  const { breed } = useAppSelector(selectAppearance);
  const isPermissionMissing = useAppSelector(selectIsPermissionMissing);
  const { entries, deliveredCall, nextCall, hasUpcomingCall, isPaused } = useSettledToday();
  const { title, detail } = useTodaySummary();
  const isResting = !hasUpcomingCall && !deliveredCall && !isPermissionMissing;

  return (
    <Section title="Today">
      <ListCard>
        {(isResting || entries.length === 0) && (
          <ListRow
            leading={<CatFace breed={breed} feeling="softer" size={52} />}
            title={title}
            description={detail || undefined}
          />
        )}
        {entries.map((entry) => (
          <CallRow key={entry.id} entry={entry} isNext={entry.id === nextCall?.id} />
        ))}
        {isPaused && (
          <ListRow
            icon={playIcon}
            title="Resume calls"
            trailing={null}
            onPress={() => dispatch(callsResumed())}
          />
        )}
        {!isPaused && hasUpcomingCall && (
          <ListRow
            icon={pauseIcon}
            title="Pause for today"
            trailing={null}
            onPress={() => dispatch(pauseCallsForToday())}
          />
        )}
      </ListCard>
    </Section>
  );
}
