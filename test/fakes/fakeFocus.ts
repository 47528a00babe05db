import type { FocusService } from "@/src/services/focusService";

type FocusIntervals = Awaited<ReturnType<FocusService["getFocusIntervals"]>>;

export interface FakeFocus extends FocusService {
  setDoNotDisturb(isOn: boolean): void;
  setFocusIntervals(intervals: FocusIntervals): void;
}

export function createFakeFocus(): FakeFocus {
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
