import { getCallState } from "@/src/lib/calls/callState";
import { createCallAt } from "@/test/storedCalls";

function parseTime(time: string) {
  return Date.parse(`2027-01-11T${time}Z`);
}

describe("getCallState", () => {
  it.each([
    ["09:59", "scheduled"],
    ["10:00", "delivered"],
    ["10:59", "delivered"],
    ["11:00", "missed"],
  ])("reports an unanswered call of 10:00 at %s as %s", (time, expectedState) => {
    const call = createCallAt("2027-01-11T10:00Z");

    expect(getCallState(call, parseTime(time))).toBe(expectedState);
  });

  it("counts the 60 minutes from a late delivery", () => {
    const call = createCallAt("2027-01-11T10:00Z", { deliveredAt: parseTime("10:40") });

    expect(getCallState(call, parseTime("11:39"))).toBe("delivered");
  });

  it.each(["answered", "snoozed", "held"] as const)("never turns %s into missed", (state) => {
    const call = createCallAt("2027-01-11T10:00Z", { state });

    expect(getCallState(call, parseTime("18:00"))).toBe(state);
  });
});
