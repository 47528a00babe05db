import { AppRegistry } from "react-native";

import type { WidgetContent } from "@/src/lib/widgets/types";

import { createWidgetService } from "../widgetService";

const mockDrawWidget = jest.fn();
const mockGetWidgetInfo = jest.fn();

// The library's JavaScript runs unchanged, on top of a replacement for its native module.
jest.mock("react-native-android-widget", () => {
  jest.requireActual("react-native").NativeModules.AndroidWidget = {
    drawWidgetById: (...parameters: unknown[]) => mockDrawWidget(...parameters),
    getWidgetInfo: () => mockGetWidgetInfo(),
  };
  return jest.requireActual("react-native-android-widget");
});

const WIDE_WIDGET = { widgetName: "ThreeBreaths", widgetId: 7, width: 340, height: 160 };

const CONTENT: WidgetContent = {
  catName: "Miso",
  breed: "calico",
  cushion: "plum",
  timeline: [
    { startsAt: 1000, caption: "Next call at 12:20" },
    { startsAt: 2000, caption: "Next call at 14:40" },
  ],
};

function createService(placedWidgets: object[] = []) {
  mockDrawWidget.mockClear();
  mockGetWidgetInfo.mockResolvedValue(placedWidgets);
  jest.spyOn(Date, "now").mockReturnValue(1000);
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  const service = createWidgetService();
  const runTask = registerTask.mock.lastCall![1]();
  return { service, runTask };
}

function getDrawing() {
  return mockDrawWidget.mock.lastCall[0];
}

function getDrawnTexts() {
  return Array.from(
    JSON.stringify(getDrawing().light).matchAll(/"text":"(.*?)"/g),
    ([, text]) => text,
  );
}

describe("the Android widget service", () => {
  it("draws the cat's name and the next call on a wide widget", async () => {
    await createService([WIDE_WIDGET]).service.update(CONTENT);

    expect(getDrawnTexts()).toEqual(["Miso", "Next call at 12:20", "Three breaths"]);
  });

  it.each([150, 0])("draws only the action at a width of %d dp", async (width) => {
    await createService([{ ...WIDE_WIDGET, width }]).service.update(CONTENT);

    expect(getDrawnTexts()).toEqual(["Three breaths"]);
  });

  it("draws a light and a dark version", async () => {
    await createService([WIDE_WIDGET]).service.update(CONTENT);

    expect(getDrawing()).toMatchObject({
      light: { props: { backgroundColor: "#FBF4E8" } },
      dark: { props: { backgroundColor: "#171A2E" } },
    });
  });

  it.each([150, 340])("opens the start link natively at a width of %d dp", async (width) => {
    await createService([{ ...WIDE_WIDGET, width }]).service.update(CONTENT);

    expect(getDrawing().light.props).toMatchObject({
      clickAction: "OPEN_URI",
      clickActionData: { uri: "purrtide://start?session=three-breaths&source=widget" },
    });
  });

  it("draws the current caption on a periodic update", async () => {
    const { service, runTask } = createService();
    await service.update(CONTENT);
    jest.spyOn(Date, "now").mockReturnValue(2500);

    await runTask({ ...WIDE_WIDGET, widgetAction: "WIDGET_UPDATE" });

    expect(getDrawnTexts()).toContain("Next call at 14:40");
  });

  it("waits for the first content when a widget is added before the store is loaded", async () => {
    const { service, runTask } = createService();

    await Promise.all([
      runTask({ ...WIDE_WIDGET, widgetAction: "WIDGET_ADDED" }),
      service.update(CONTENT),
    ]);

    expect(getDrawnTexts()).toContain("Miso");
  });
});
