import { useEffect, useState } from "react";

import { useAppSelector } from "@/src/hooks/store";
import { selectToday } from "@/src/store/calls/selectors";

const SETTLE_DELAY_MS = 1200;

/**
 * Returns today's calls, held back while the count or the weekdays are being edited. The list is
 * above those controls, so a change of its length would move them between two taps.
 */
export function useSettledToday(): ReturnType<typeof selectToday> {
  const today = useAppSelector(selectToday);
  const editKey = useAppSelector(
    ({ callSettings }) => `${callSettings.perDay}/${callSettings.weekdays}`,
  );
  const [settled, setSettled] = useState({ today, editKey });
  const isEditing = settled.editKey !== editKey;
  if (!isEditing && settled.today !== today) setSettled({ today, editKey });

  useEffect(() => {
    if (!isEditing) return;
    const timer = setTimeout(() => setSettled({ today, editKey }), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [editKey, isEditing, today]);

  return settled.today;
}
