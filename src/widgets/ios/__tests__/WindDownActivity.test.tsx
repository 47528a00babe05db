import { render } from "@testing-library/react-native";

import { collectProp, evaluateLayout } from "@/test/widgetRuntime";

import { WindDownActivity, type WindDownActivityProps } from "../WindDownActivity";

const PROPS: WindDownActivityProps = {
  catName: "Miso",
  startsAt: 1_000_000,
  endsAt: 1_300_000,
  pausedAt: null,
  faceImage: "face",
  colors: { background: "#000", tile: "#111", text: "#EEE", accent: "#FB5" },
};

function renderRegion(
  region: "banner" | "compactTrailing" | "minimal",
  { pausedAt = PROPS.pausedAt, isStale = false } = {},
) {
  const layout = evaluateLayout(WindDownActivity);
  const regions = layout({ ...PROPS, pausedAt }, { colorScheme: "dark", isStale });
  return render(<>{regions[region]}</>).toJSON();
}

describe("WindDownActivity", () => {
  it("gives the interval to a native timer and a native progress bar", () => {
    expect(collectProp(renderRegion("banner"), "timerInterval")).toEqual([
      { lower: 1_000_000, upper: 1_300_000 },
      { lower: 1_000_000, upper: 1_300_000 },
    ]);
  });

  it("names the cat while it runs", () => {
    expect(collectProp(renderRegion("banner"), "text")).toEqual(["Winding down with Miso"]);
  });

  it("shows the remaining time as static text while paused", () => {
    const tree = renderRegion("banner", { pausedAt: 1_115_000 });

    expect(collectProp(tree, "text")).toEqual(["Paused with Miso", "3:05"]);
  });

  it("freezes the progress bar while paused", () => {
    expect(collectProp(renderRegion("banner", { pausedAt: 1_075_000 }), "value")).toEqual([0.25]);
  });

  it("says good night once it is stale", () => {
    const tree = renderRegion("banner", { isStale: true });

    expect(collectProp(tree, "text")).toEqual(["Good night from Miso"]);
  });

  it("counts down in the compact Dynamic Island", () => {
    expect(collectProp(renderRegion("compactTrailing"), "countsDown")).toEqual([true]);
  });

  it("shows the cat in the minimal Dynamic Island", () => {
    expect(collectProp(renderRegion("minimal"), "uiImage")).toEqual(["face"]);
  });
});
