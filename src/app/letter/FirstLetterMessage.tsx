import type { ReactNode } from "react";

import { CatMessage } from "@/src/components/CatMessage";
import { useAppSelector } from "@/src/hooks/store";
import { getFirstLetterTime } from "@/src/lib/letters/schedule";
import { selectCatName, selectFormatters, selectNow } from "@/src/store/selectors/common";

export function FirstLetterMessage(): ReactNode {
  const catName = useAppSelector(selectCatName);
  const { formatLongDate, formatTime } = useAppSelector(selectFormatters);
  const dueTime = useAppSelector((state) =>
    getFirstLetterTime(state.cat?.createdAt ?? 0, selectNow(state)),
  );

  return (
    <CatMessage
      title={`${catName} is still taking notes`}
      message={`Your first letter comes on ${formatLongDate(dueTime)} at ${formatTime(dueTime)}.`}
    />
  );
}
