import { useEffect, useState } from "react";

import { type Appearance, DEFAULT_APPEARANCE } from "@/src/constants/appearance";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { updateCat } from "@/src/store/cat/thunks";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";

/**
 * Returns the appearance to preview and the function that changes it. With Plus a change is stored
 * at once. Without Plus it is a draft, which is stored if the user buys Plus from this screen.
 */
export function useAppearanceDraft(): [Appearance, (changes: Partial<Appearance>) => void] {
  const dispatch = useAppDispatch();
  const isPlus = useAppSelector(selectIsPlus);
  const storedAppearance = useAppSelector((state) => state.cat ?? DEFAULT_APPEARANCE);
  const [draft, setDraft] = useState<Partial<Appearance> | null>(null);

  useEffect(() => {
    if (isPlus && draft) dispatch(updateCat(draft));
  }, [dispatch, draft, isPlus]);

  const { breed, cushion, room } = { ...storedAppearance, ...draft };
  return [{ breed, cushion, room }, (changes) => setDraft({ ...draft, ...changes })];
}
