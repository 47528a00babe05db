import { useAppSelector } from "@/src/hooks/store";
import { selectPatternsById } from "@/src/store/selectors/common";

/** Returns a function that names a pattern. A synced session can arrive before its pattern. */
export function usePatternNames(): (patternId: string) => string {
  const patternsById = useAppSelector(selectPatternsById);
  return (patternId) => patternsById.get(patternId)?.name ?? "Your own pattern";
}
