import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/src/hooks/useColors";
import { GAP, RADIUS, SCREEN_PADDING } from "@/src/ui/styles/layout";

import { Button } from "./Button";
import { Text } from "./Text";

interface DialogProps {
  title: string;
  message?: string;
  confirm: { label: string; onPress: () => void; isBusy?: boolean; variant?: "destructive" };
  /** `null` leaves the confirm button alone. */
  dismissLabel?: string | null;
  /** Called for the dismiss button, the backdrop, Escape and the Android back button. */
  onDismiss: () => void;
  children?: ReactNode;
}

/** A modal dialog, visible for as long as it is mounted. */
export function Dialog({
  title,
  message,
  confirm,
  dismissLabel = "Cancel",
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top + GAP, paddingBottom: insets.bottom + GAP };
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, insetStyle]}
        >
          {/* A browser focuses this view first, so that a second Enter does not confirm. */}
          <View tabIndex={-1} style={[styles.dialog, { backgroundColor: colors.background }]}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
            {children}
            <View style={styles.actions}>
              <Button {...confirm} />
              {dismissLabel !== null && (
                <Button label={dismissLabel} variant="quiet" onPress={onDismiss} />
              )}
            </View>
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: GAP },
  dialog: {
    zIndex: 1,
    width: "100%",
    maxWidth: 380,
    gap: GAP,
    padding: SCREEN_PADDING,
    paddingTop: 24,
    borderRadius: RADIUS.sheet,
  },
  actions: { gap: 4, marginTop: 4 },
});
