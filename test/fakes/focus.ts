import type { FocusService } from "@/src/services/focus";

type FocusIntervals = Awaited<ReturnType<FocusService["getFocusIntervals"]>>;

interface FakeFocusService extends FocusService {
  setDoNotDisturb(isOn: boolean): void;
  setFocusIntervals(intervals: FocusIntervals): void;
}

export function createFakeFocusService(): FakeFocusService {
  let isDoNotDisturbOn = false;
  let focusIntervals: FocusIntervals = [];

  return {
    isDoNotDisturbOn: async () => isDoNotDisturbOn,
    getFocusIntervals: async () => focusIntervals,
    setDoNotDisturb(isOn) {
      isDoNotDisturbOn = isOn;
    },
    setFocusIntervals(intervals) {
      focusIntervals = intervals;
    },
  };
}
