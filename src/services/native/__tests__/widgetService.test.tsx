import { createWidget } from "expo-widgets";

import type { WidgetContent } from "@/src/lib/widgets/types";

import { createWidgetService } from "../widgetService";

const mockUpdateTimeline = jest.fn();

jest.mock("expo-widgets", () => ({
  createWidget: jest.fn(() => ({ updateTimeline: mockUpdateTimeline })),
}));
jest.mock("../sharedImages", () => ({ shareImage: async (image: string) => `shared/${image}` }));
jest.mock("@/src/widgets/images", () => ({
  CAT_IMAGES: { calico: { eyesOpen: "calico-open", eyesClosed: "calico-closed" } },
  CUSHION_IMAGES: { plum: "plum" },
  SKY_IMAGE: "sky",
  SILHOUETTE_IMAGE: "silhouette",
}));

const CONTENT: WidgetContent = {
  catName: "Miso",
  breed: "calico",
  cushion: "plum",
  timeline: [
    { startsAt: 1000, caption: "Next call at 12:20" },
    { startsAt: 2000, caption: "Here whenever you like" },
  ],
};

async function updateWidget() {
  await createWidgetService().update(CONTENT);
  return mockUpdateTimeline.mock.lastCall[0];
}

describe("the iOS widget service", () => {
  it("registers the compiled layout under the widget target's name", () => {
    createWidgetService();

    expect(createWidget).toHaveBeenCalledWith("ThreeBreaths", expect.stringMatching(/^function/));
  });

  it("passes one dated entry for each caption", async () => {
    expect(await updateWidget()).toMatchObject([
      { date: new Date(1000), props: { catName: "Miso", caption: "Next call at 12:20" } },
      { date: new Date(2000), props: { catName: "Miso", caption: "Here whenever you like" } },
    ]);
  });

  it("passes a link that records the widget as the source", async () => {
    const [entry] = await updateWidget();

    expect(entry.props.url).toBe("purrtide://start?session=three-breaths&source=widget");
  });

  it("passes the shared images of the user's cat", async () => {
    const [entry] = await updateWidget();

    expect(entry.props.images).toEqual({
      eyesOpen: "shared/calico-open",
      eyesClosed: "shared/calico-closed",
      cushion: "shared/plum",
      sky: "shared/sky",
      silhouette: "shared/silhouette",
    });
  });
});
