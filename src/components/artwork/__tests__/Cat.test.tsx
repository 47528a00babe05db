import { NavigationContext } from "@react-navigation/native";
import { act, render } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { AccessibilityInfo, Animated } from "react-native";

import { Cat } from "../Cat";

type Navigation = ComponentProps<typeof NavigationContext>["value"];

const loop = { start: jest.fn(), stop: jest.fn(), reset: jest.fn() };

async function renderCat({ isMotionReduced = false, isFocused = true } = {}) {
  jest.spyOn(Animated, "loop").mockReturnValue(loop);
  jest.spyOn(AccessibilityInfo, "isReduceMotionEnabled").mockResolvedValue(isMotionReduced);
  const navigation = { isFocused: () => isFocused, addListener: () => () => {} };
  const result = render(
    <NavigationContext value={navigation as unknown as Navigation}>
      <Cat breed="ginger" cushion="sage" width={300} />
    </NavigationContext>,
  );
  await act(async () => {});
  return result;
}

beforeEach(() => jest.clearAllMocks());

describe("Cat", () => {
  it("idles on a focused screen", async () => {
    await renderCat();

    expect(loop.start).toHaveBeenCalledTimes(1);
  });

  it("does not idle on a screen that is not focused", async () => {
    await renderCat({ isFocused: false });

    expect(loop.start).not.toHaveBeenCalled();
  });

  it("does not idle under Reduce Motion", async () => {
    await renderCat({ isMotionReduced: true });

    expect(loop.start).not.toHaveBeenCalled();
  });

  it("stops idling when it is unmounted", async () => {
    const { unmount } = await renderCat();

    unmount();

    expect(loop.stop).toHaveBeenCalledTimes(1);
  });
});
