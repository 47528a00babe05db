import { type ReactNode, useRef } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Room } from "@/src/components/artwork/Room";
import { RoomSheet } from "@/src/components/artwork/RoomSheet";
import type { CatEyes } from "@/src/components/artwork/CatFigure";
import { Text } from "@/src/components/Text";
import { useColors } from "@/src/hooks/useColors";
import { useRoomProps } from "@/src/hooks/useRoomProps";
import { DARK_COLORS, LIGHT_COLORS } from "@/src/ui/styles/colors";
import { GAP, RADIUS, SCREEN_PADDING } from "@/src/ui/styles/layout";

import { FlexibleCat } from "./FlexibleCat";
import { StepHeader } from "./StepHeader";
import type { StepName } from "./steps";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";
import { useStepMetrics } from "./useStepMetrics";

interface StepLayoutProps {
  step: StepName;
  eyes: CatEyes;
  /** Always visible, also above the keyboard. */
  primaryAction: ReactNode;
  secondaryAction?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function StepLayout({
  step,
  eyes,
  primaryAction,
  secondaryAction,
  footnote,
  children,
}: StepLayoutProps): ReactNode {
  const colors = useColors();
  const roomProps = useRoomProps();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isSideBySide, isCompact, isShort, isTall } = useStepMetrics();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollViewRef = useRef<ScrollView>(null);

  // The text field and its error are the end of the content.
  function revealTextField(): void {
    if (isKeyboardVisible) scrollViewRef.current?.scrollToEnd();
  }
  const scrollProps = {
    ref: scrollViewRef,
    onLayout: revealTextField,
    onContentSizeChange: revealTextField,
  };

  const secondaryContent = !isKeyboardVisible && footnote !== undefined && (
    <View style={styles.secondary}>
      {secondaryAction}
      <Text variant={isCompact ? "caption" : "small"} color="onSurfaceVariant" isCentered>
        {footnote}
      </Text>
    </View>
  );
  const content = (
    <View style={[styles.column, styles.content]}>
      {children}
      {isShort && secondaryContent}
    </View>
  );
  const footerPadding = isKeyboardVisible ? GAP : Math.max(bottom, isTall ? 28 : GAP);
  const footer = (
    <View style={[styles.column, styles.footer, { paddingBottom: footerPadding }]}>
      {primaryAction}
      {!isShort && secondaryContent}
    </View>
  );
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };

  if (isSideBySide) {
    return (
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.row, insetStyle]}>
        <Room {...roomProps} eyes={eyes} style={styles.sideRoom} />
        <View style={styles.sidePanel}>
          {!isKeyboardVisible && (
            <View style={styles.sideHeader}>
              <StepHeader step={step} colors={colors} />
            </View>
          )}
          <ScrollView
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            style={styles.sideScrollView}
          >
            {content}
          </ScrollView>
          {footer}
        </View>
      </KeyboardAvoidingView>
    );
  }

  if (step === "Name") {
    return (
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <RoomSheet
          {...roomProps}
          {...scrollProps}
          eyes={eyes}
          minSceneHeight={190}
          header={
            !isCompact &&
            !isKeyboardVisible && (
              <StepHeader step={step} colors={roomProps.isNight ? DARK_COLORS : LIGHT_COLORS} />
            )
          }
        >
          <View style={isTall && !isKeyboardVisible ? styles.tallSheet : styles.sheet}>
            {content}
          </View>
        </RoomSheet>
        {footer}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View style={[styles.fill, insetStyle]}>
      <StepHeader step={step} colors={colors} />
      <ScrollView contentContainerStyle={styles.centered}>
        <FlexibleCat eyes={eyes} />
        {content}
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  centered: { flexGrow: 1, justifyContent: "center" },
  column: { width: "100%", maxWidth: 480, alignSelf: "center", paddingHorizontal: SCREEN_PADDING },
  content: { gap: GAP, paddingTop: GAP, paddingBottom: 8 },
  footer: { paddingTop: 8 },
  secondary: { paddingTop: 4 },
  sheet: { paddingTop: 8 },
  tallSheet: { paddingTop: 16, paddingBottom: 32 },
  sideRoom: { flex: 5, margin: 24, marginRight: 0, borderRadius: RADIUS.sheet },
  sidePanel: { flex: 4, minWidth: 420, justifyContent: "center" },
  sideHeader: { width: "100%", maxWidth: 480, alignSelf: "center" },
  sideScrollView: { flexGrow: 0 },
});
