import { lazy, type ReactElement, Suspense, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import type { Breed, Cushion } from "@/src/constants/appearance";

import { CAT_CANVAS } from "./catGeometry";
import { type CatEyes, StillCat } from "./StillCat";

/** Keeps the evaluation of Reanimated out of start-up and out of screen transitions. */
const IDLE_DELAY_MS = 1000;

// If the import fails, the still cat stays.
const AnimatedCat = lazy(() => import("./AnimatedCat").catch(() => ({ default: () => <></> })));

interface CatProps {
  breed: Breed;
  cushion: Cushion;
  /** In points. The height is three quarters of it. */
  width: number;
  eyes?: CatEyes;
  isNight?: boolean;
  /** From 0 (exhaled) to 1 (inhaled). Replaces the idle animations. */
  breathLevel?: SharedValue<number>;
}

export function Cat({
  breed,
  cushion,
  width,
  eyes = "open",
  isNight = false,
  breathLevel,
}: CatProps): ReactElement {
  const [isAnimated, setIsAnimated] = useState(breathLevel !== undefined);
  const [isAnimatedCatDrawn, setIsAnimatedCatDrawn] = useState(false);
  const scale = width / CAT_CANVAS.width;
  const catProps = { breed, cushion, eyes, scale, isNight };

  const removeStillCat = useCallback(() => setIsAnimatedCatDrawn(true), []);

  useEffect(() => {
    const timer = setTimeout(() => setIsAnimated(true), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View aria-hidden style={[styles.canvas, { width, height: CAT_CANVAS.height * scale }]}>
      {!isAnimatedCatDrawn && <StillCat {...catProps} />}
      {isAnimated && (
        <Suspense>
          <AnimatedCat {...catProps} breathLevel={breathLevel} onLoad={removeStillCat} />
        </Suspense>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: "none" },
});
