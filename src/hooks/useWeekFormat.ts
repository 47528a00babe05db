import { useAppSelector } from "@/src/hooks/store";
import { getMondayTime } from "@/src/lib/journey/calendar";
import { selectFormatters, selectNow } from "@/src/store/selectors/common";

/** Returns a function that formats a week's Monday, with its year unless that is the current one. */
export function useWeekFormat(
  format: "formatDate" | "formatShortDate" = "formatDate",
): (weekNumber: number) => string {
  const formatDay = useAppSelector(selectFormatters)[format];
  const currentYear = useAppSelector((state) => new Date(selectNow(state)).getFullYear());
  return (weekNumber) => {
    const monday = new Date(getMondayTime(weekNumber));
    const year = monday.getFullYear();
    return year === currentYear ? formatDay(monday) : `${formatDay(monday)} ${year}`;
  };
}
