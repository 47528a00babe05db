import { HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityHidden,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  resizable,
  tint,
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityEnvironment, LiveActivityLayout } from "expo-widgets";
import type { JSX } from "react";

import type { WindDownCountdown } from "@/src/lib/widgets/types";

export interface WindDownActivityProps extends Omit<WindDownCountdown, "breed"> {
  /** A file URL in the App Group's container. */
  faceImage: string;
  colors: Record<"background" | "tile" | "text" | "accent", string>;
}

/**
 * The system runs the countdown, because iOS refuses updates from an app that only plays audio in
 * the background. The activity becomes stale at `endsAt`, and then says good night.
 * The restrictions of the "widget" directive are described in ThreeBreathsWidget.tsx.
 */
export function WindDownActivity(
  props: WindDownActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";
  const colors = props.colors;
  const isFinished = environment.isStale === true;
  const interval = { lower: new Date(props.startsAt), upper: new Date(props.endsAt) };

  const renderFace = (size: number): JSX.Element => (
    <Image
      uiImage={props.faceImage}
      modifiers={[resizable(), frame({ width: size, height: size }), accessibilityHidden()]}
    />
  );

  const renderRemainingTime = (size: number): JSX.Element => {
    if (isFinished) {
      return <Image systemName="moon.zzz.fill" size={size} color={colors.accent} />;
    }
    const modifiers = [
      font({ size: size, design: "serif" }),
      monospacedDigit(),
      foregroundStyle(colors.accent),
      multilineTextAlignment("trailing"),
      // A timer's text takes all the width that it is offered.
      frame({ width: size * 3, alignment: "trailing" }),
    ];
    if (props.pausedAt === null) {
      return <Text timerInterval={interval} countsDown modifiers={modifiers} />;
    }
    const seconds = Math.ceil((props.endsAt - props.pausedAt) / 1000);
    const text = Math.floor(seconds / 60) + ":" + String(seconds % 60).padStart(2, "0");
    return <Text modifiers={modifiers}>{text}</Text>;
  };

  const renderProgress = (): JSX.Element => {
    const modifiers = [progressViewStyle("linear"), labelsHidden(), tint(colors.accent)];
    if (props.pausedAt === null) {
      return <ProgressView timerInterval={interval} countsDown={false} modifiers={modifiers} />;
    }
    const progress = (props.pausedAt - props.startsAt) / (props.endsAt - props.startsAt);
    return <ProgressView value={progress} modifiers={modifiers} />;
  };

  const activeTitle = props.pausedAt === null ? "Winding down with " : "Paused with ";
  const title = (isFinished ? "Good night from " : activeTitle) + props.catName;

  const content = (
    <HStack spacing={12}>
      <ZStack
        modifiers={[
          padding({ all: 4 }),
          background(colors.tile),
          clipShape("roundedRectangle", 12),
        ]}
      >
        {renderFace(38)}
      </ZStack>
      <VStack spacing={8}>
        <HStack spacing={4}>
          <Text
            modifiers={[
              font({ size: 16, weight: "bold", design: "rounded" }),
              foregroundStyle(colors.text),
              lineLimit(1),
              minimumScaleFactor(0.7),
            ]}
          >
            {title}
          </Text>
          <Spacer />
          {renderRemainingTime(20)}
        </HStack>
        {!isFinished && renderProgress()}
      </VStack>
    </HStack>
  );

  return {
    banner: (
      <ZStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}>
        {content}
      </ZStack>
    ),
    compactLeading: renderFace(24),
    compactTrailing: renderRemainingTime(14),
    minimal: renderFace(24),
    expandedBottom: content,
  };
}
