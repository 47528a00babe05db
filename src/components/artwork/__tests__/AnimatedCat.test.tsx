import { NavigationContext } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import Animated, { makeMutable, useReducedMotion } from "react-native-reanimated";

import AnimatedCat from "../AnimatedCat";

jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

type Navigation = ComponentProps<typeof NavigationContext>["value"];

const PROPS = {
  breed: "ginger",
  cushion: "sage",
  eyes: "open",
  scale: 0.25,
  isNight: false,
} as const;

function getLoopCount(): number {
  return screen
    .UNSAFE_getAllByType(Animated.View)
    .filter((view) => StyleSheet.flatten(view.props.style).animationName).length;
}

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe("AnimatedCat", () => {
  it("animates the body, tail, head and three eye frames outside a navigator", () => {
    render(<AnimatedCat {...PROPS} />);

    expect(getLoopCount()).toBe(6);
  });

  it("does not blink with closed eyes", () => {
    render(<AnimatedCat {...PROPS} eyes="closed" />);

    expect(getLoopCount()).toBe(3);
  });

  it("does not idle while it follows a breath level", () => {
    render(<AnimatedCat {...PROPS} breathLevel={makeMutable(0)} />);

    expect(getLoopCount()).toBe(0);
  });

  it("does not idle under Reduce Motion", () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    render(<AnimatedCat {...PROPS} />);

    expect(getLoopCount()).toBe(0);
  });

  it("does not idle on a screen that is not focused", () => {
    const navigation = { isFocused: () => false, addListener: () => () => {} };

    render(
      <NavigationContext value={navigation as unknown as Navigation}>
        <AnimatedCat {...PROPS} />
      </NavigationContext>,
    );

    expect(getLoopCount()).toBe(0);
  });
});
