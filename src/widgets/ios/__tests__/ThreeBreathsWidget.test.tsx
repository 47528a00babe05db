import { render } from "@testing-library/react-native";
import type { WidgetEnvironment } from "expo-widgets";

import { collectProp, evaluateLayout } from "@/test/widgetRuntime";

import { WIDGET_PALETTES } from "../../palette";
import { ThreeBreathsWidget, type ThreeBreathsWidgetProps } from "../ThreeBreathsWidget";

const PROPS: ThreeBreathsWidgetProps = {
  catName: "Miso",
  caption: "Next call at 12:20",
  url: "purrtide://start",
  palettes: WIDGET_PALETTES,
  images: {
    eyesOpen: "awake",
    eyesClosed: "asleep",
    cushion: "cushion",
    sky: "sky",
    silhouette: "silhouette",
  },
};

const FAMILIES = [
  "systemSmall",
  "systemMedium",
  "accessoryCircular",
  "accessoryRectangular",
] as const;

function renderWidget(environment: Partial<WidgetEnvironment>, props: object = PROPS) {
  const layout = evaluateLayout(ThreeBreathsWidget);
  return render(layout(props, environment as WidgetEnvironment)).toJSON();
}

function createContainerBackground(color: string) {
  return { $type: "containerBackground", container: "widget", style: { type: "color", color } };
}

describe("ThreeBreathsWidget", () => {
  it.each([
    ["systemSmall", ["Three breaths"]],
    ["systemMedium", ["Miso", "Next call at 12:20", "Three breaths"]],
    ["accessoryCircular", []],
    ["accessoryRectangular", ["Three breaths", "Next call at 12:20"]],
  ] as const)("shows the texts of %s", (widgetFamily, expected) => {
    expect(collectProp(renderWidget({ widgetFamily }), "text")).toEqual(expected);
  });

  it.each(FAMILIES)("opens the link from %s", (widgetFamily) => {
    expect(renderWidget({ widgetFamily }).props.modifiers).toContainEqual({
      $type: "widgetURL",
      url: "purrtide://start",
    });
  });

  it("draws the sleeping cat on its cushion in front of the sky", () => {
    const tree = renderWidget({ widgetFamily: "systemSmall" });

    expect(collectProp(tree, "uiImage")).toEqual(["sky", "cushion", "asleep"]);
  });

  it("omits the sky in tinted mode", () => {
    const tree = renderWidget({ widgetFamily: "systemSmall", widgetRenderingMode: "accented" });

    expect(collectProp(tree, "uiImage")).toEqual(["cushion", "asleep"]);
  });

  it.each([
    [{ colorScheme: "light" }, "#FBF4E8"],
    [{ colorScheme: "dark" }, "#171A2E"],
    [{ colorScheme: "dark", widgetRenderingMode: "accented" }, "#00000000"],
  ] as const)("in %j has the background %s", (environment, expected) => {
    const tree = renderWidget({ widgetFamily: "systemMedium", ...environment });

    expect(tree.props.modifiers).toContainEqual(createContainerBackground(expected));
  });

  it("shows a symbol when it has no props", () => {
    const tree = renderWidget({ widgetFamily: "systemMedium" }, {});

    expect(collectProp(tree, "systemName")).toEqual(["pawprint.fill"]);
  });
});
