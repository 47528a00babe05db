import { getChartHours } from "../getChartHours";
import { describeWeek } from "../trend";

describe("getChartHours", () => {
  it("centres a single hour among 9", () => {
    expect(getChartHours([13])).toEqual([9, 10, 11, 12, 13, 14, 15, 16, 17]);
  });

  it("puts the hours after midnight behind the evening", () => {
    expect(getChartHours([2, 18])).toEqual([18, 19, 20, 21, 22, 23, 0, 1, 2]);
  });

  it("has at most 24 hours", () => {
    expect(getChartHours([3, 4, 12])).toHaveLength(24);
  });
});

describe("describeWeek", () => {
  function createPoint(weekNumber: number, softer: number) {
    return { weekNumber, counts: { softer, same: 10 - softer, tight: 0 } };
  }

  it.each([
    [createPoint(9, 5), "6 of 10, up from 50% the week before"],
    [createPoint(9, 6), "6 of 10, level with the week before"],
    [createPoint(7, 8), "6 of 10, down from 80% 3 weeks before"],
    [undefined, "6 of 10, in your first week of answers"],
  ])("compares with %j", (previous, expectedText) => {
    expect(describeWeek(createPoint(10, 6), previous)).toBe(expectedText);
  });
});
