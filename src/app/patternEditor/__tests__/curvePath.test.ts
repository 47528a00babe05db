import { getCurvePath } from "@/src/app/patternEditor/curvePath";

it("gives each phase its share of the width", () => {
  const path = getCurvePath({ inhale: 4, hold: 4, exhale: 4, hold2: 4 }, 120, 100);

  const points = path.slice(1).split("L");

  expect([0, 15, 30, 60, 90, 120].map((index) => points[index])).toEqual([
    "0.0 100.0",
    "15.0 50.0",
    "30.0 0.0",
    "60.0 0.0",
    "90.0 100.0",
    "120.0 100.0",
  ]);
});
