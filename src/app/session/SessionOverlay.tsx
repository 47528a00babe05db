import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppDispatch } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { toggleSessionPause } from "@/src/store/session/controls";
import { leaveSession } from "@/src/store/session/finishSession";
import { GAP, SCREEN_PADDING } from "@/src/ui/styles/layout";

import { FadeInView } from "./FadeInView";
import { useIsShortWindow } from "./useIsShortWindow";

interface KeyEvent {
  key: string;
  repeat: boolean;
  preventDefault(): void;
}

interface SessionOverlayProps {
  /** A new value takes the keyboard focus back, which a removed control would otherwise drop. */
  focusKey?: unknown;
  /** At the top, or on the left in a short window. `children` are at the bottom, or on the right. */
  header: ReactNode;
  children: ReactNode;
}

/** Fades in the text and controls over a scene, and handles Space and Escape on a desktop. */
export function SessionOverlay({ focusKey, header, children }: SessionOverlayProps): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const viewRef = useRef<View>(null);
  const hasKeyboard = device.platform === "web";

  useEffect(() => {
    if (hasKeyboard) viewRef.current?.focus();
  }, [focusKey, hasKeyboard]);

  // A focused button consumes its own Space, so that key never arrives here.
  function handleKeyDown(event: KeyEvent): void {
    if (event.repeat || (event.key !== " " && event.key !== "Escape")) return;
    event.preventDefault();
    dispatch(event.key === " " ? toggleSessionPause() : leaveSession());
  }

  const keyboardProps = hasKeyboard && { tabIndex: -1 as const, onKeyDown: handleKeyDown };
  const padding = {
    paddingTop: insets.top + GAP,
    paddingBottom: Math.max(insets.bottom + 4, SCREEN_PADDING),
    paddingHorizontal: Math.max(insets.left, insets.right) + SCREEN_PADDING,
  };

  return (
    <View ref={viewRef} style={[StyleSheet.absoluteFill, styles.focusTarget]} {...keyboardProps}>
      <FadeInView style={styles.fill}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, isShort && styles.shortContent, padding]}
        >
          <View style={isShort && styles.side}>{header}</View>
          <View style={[styles.footer, isShort && styles.side]}>{children}</View>
        </ScrollView>
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  focusTarget: { outlineStyle: "solid", outlineWidth: 0 },
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "space-between", gap: GAP },
  shortContent: { flexDirection: "row" },
  side: { width: "38%" },
  footer: { alignItems: "center", justifyContent: "flex-end" },
});
