import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/src/hooks/useServices";

interface FocusTarget {
  focus(): void;
}

interface ScopeEvent {
  target: FocusTarget;
  currentTarget: { contains(target: FocusTarget): boolean };
}

interface KeyEvent extends ScopeEvent {
  key: string;
  repeat: boolean;
  defaultPrevented: boolean;
  preventDefault(): void;
}

/** A dialog's events bubble to the screen that renders it, although it is outside that view. */
function isFromDialog({ target, currentTarget }: ScopeEvent): boolean {
  return !currentTarget.contains(target);
}

function useHasKeyboard(): boolean {
  return useServices().device.platform === "web";
}

/**
 * On a desktop, gives a stack screen the keyboard focus when it opens, restores the focused
 * control when the user returns to it, and goes back on Escape.
 */
export function StackKeyboardScope({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasKeyboard = useHasKeyboard();
  const viewRef = useRef<View>(null);
  const lastTargetRef = useRef<FocusTarget>(null);

  useEffect(() => {
    if (!isFocused) return;
    const lastTarget = lastTargetRef.current;
    // The view keeps the focus if `lastTarget` has been removed.
    viewRef.current?.focus();
    lastTarget?.focus();
  }, [isFocused]);

  if (!hasKeyboard) return children;

  const keyboardProps: object = {
    tabIndex: -1,
    onFocus(event: ScopeEvent) {
      if (!isFromDialog(event)) lastTargetRef.current = event.target;
    },
    // A text field stops the bubbling of its keys, so Escape does not leave a form while typing.
    onKeyDown(event: KeyEvent) {
      if (event.key !== "Escape" || event.repeat || event.defaultPrevented) return;
      if (isFromDialog(event) || !navigation.canGoBack()) return;
      event.preventDefault();
      navigation.goBack();
    },
  };

  return (
    <View ref={viewRef} style={styles.scope} {...keyboardProps}>
      {children}
    </View>
  );
}

/** A browser keeps the other tabs behind the selected one, so this takes them out of the tab order. */
export function TabKeyboardScope({ children }: { children: ReactNode }): ReactNode {
  const keyboardProps: object = { inert: !useIsFocused() };
  if (!useHasKeyboard()) return children;

  return (
    <View style={styles.scope} {...keyboardProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scope: { flex: 1 },
});
