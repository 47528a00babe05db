import { storeUrl } from "expo-store-review";
import { Platform } from "react-native";

import { createReviewService } from "../reviewService";

jest.mock("expo-store-review", () => ({ storeUrl: jest.fn() }));

describe("the native review service", () => {
  it("has no URL without a configured store page", () => {
    jest.mocked(storeUrl).mockReturnValue(null);

    expect(createReviewService().getReviewUrl()).toBeNull();
  });

  it("links to the review form on iOS and to the store page on Android", () => {
    jest.mocked(storeUrl).mockReturnValue("https://store.example/app?id=1");

    expect(createReviewService().getReviewUrl()).toBe(
      Platform.select({
        ios: "https://store.example/app?id=1&action=write-review",
        android: "https://store.example/app?id=1",
      }),
    );
  });
});
