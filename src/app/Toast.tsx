import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/src/components/Text";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { toastDismissed } from "@/src/store/slices/toastSlice";
import { RADIUS, SCREEN_PADDING } from "@/src/ui/styles/layout";

const TOAST_DURATION_MS = 5000;
const TAB_BAR_CLEARANCE = 88;

export function Toast(): ReactNode {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <View role="status" style={[styles.region, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
      {toast && (
        <View
          style={[
            styles.toast,
            { backgroundColor: colors.inverseSurface, borderColor: colors.outline },
          ]}
        >
          <Text variant="smallBold" color="inverseOnSurface">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: "0 6px 20px rgba(7, 6, 10, 0.3)",
  },
});
