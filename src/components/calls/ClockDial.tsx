import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { RADIUS, TOUCH_TARGET } from "@/src/ui/styles/layout";

/** The inner width of a dialog on a 320-point screen. */
const DIAL_SIZE = 256;
const OPTION_SIZE = TOUCH_TARGET;
const RING_RADIUS = (DIAL_SIZE - OPTION_SIZE) / 2 - 4;
const DEGREES_PER_OPTION = 30;

interface DialOption {
  text: string;
  /** The accessible name. */
  label: string;
}

interface ClockDialProps {
  label: string;
  /** Twelve options, clockwise from the top. */
  options: DialOption[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function getOptionPosition(index: number): { left: number; top: number } {
  const radians = (index * DEGREES_PER_OPTION * Math.PI) / 180;
  const center = (DIAL_SIZE - OPTION_SIZE) / 2;
  return {
    left: center + RING_RADIUS * Math.sin(radians),
    top: center - RING_RADIUS * Math.cos(radians),
  };
}

/** A clock face whose hand points at the selected option. */
export function ClockDial({ label, options, selectedIndex, onSelect }: ClockDialProps): ReactNode {
  const colors = useColors();
  const accent = { backgroundColor: colors.primary };
  const transform = [{ rotate: `${selectedIndex * DEGREES_PER_OPTION}deg` }];

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.dial, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.handTrack, { transform }]}>
        <View style={[styles.hand, accent]} />
      </View>
      <View style={[styles.pivot, accent]} />
      {options.map((option, index) => (
        // Keyed by index, so that keyboard focus stays on the dial when its options change.
        <Touchable
          key={index}
          role="radio"
          label={option.label}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.option, getOptionPosition(index), index === selectedIndex && accent]}
        >
          <Text
            variant="button"
            color={index === selectedIndex ? "onPrimary" : "onSurface"}
            maxFontSizeMultiplier={1.4}
          >
            {option.text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    borderRadius: RADIUS.pill,
  },
  // A view rotates about its center, so the hand is the upper half of a view as long as the diameter.
  handTrack: { position: "absolute", width: 2, height: 2 * RING_RADIUS },
  hand: { height: RING_RADIUS },
  pivot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  option: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    borderRadius: RADIUS.pill,
  },
});
