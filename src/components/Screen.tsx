import arrowLeftIcon from "@iconify-icons/mdi/arrow-left";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/src/hooks/useColors";
import { useIsWideLayout } from "@/src/hooks/useIsWideLayout";
import type { ColorName } from "@/src/ui/styles/colors";
import { COLUMN_MAX_WIDTH, GAP, SCREEN_PADDING } from "@/src/ui/styles/layout";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

const TWO_COLUMN_MAX_WIDTH = 1040;

interface ScreenProps {
  title?: string;
  /** Stands at the end of the title's line. */
  titleAccessory?: ReactNode;
  /** Shows the back button. */
  onBack?: () => void;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Allows the width for `Columns`. Otherwise the content is one centred column. */
  hasColumns?: boolean;
  background?: ColorName;
  children: ReactNode;
}

/** A scrolling screen inside the safe area, with a gap between its children. */
export function Screen({
  title,
  titleAccessory,
  onBack,
  footer,
  hasColumns = false,
  background = "background",
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const maxWidth = hasColumns && isWide ? TWO_COLUMN_MAX_WIDTH : COLUMN_MAX_WIDTH;
  const columnStyle = [styles.column, { maxWidth }, isWide && styles.wideColumn];
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, SCREEN_PADDING) };
  const rootStyle = {
    backgroundColor: colors[background],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, rootStyle]}>
      {onBack && (
        <View style={styles.backBar}>
          <IconButton label="Back" icon={arrowLeftIcon} onPress={onBack} />
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          columnStyle,
          styles.content,
          !onBack && { paddingTop: isWide ? 32 : SCREEN_PADDING },
          !footer && bottomPadding,
        ]}
      >
        {title !== undefined && (
          <View style={styles.titleLine}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
          </View>
        )}
        {children}
      </ScrollView>
      {footer && <View style={[columnStyle, styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backBar: { alignItems: "flex-start", paddingHorizontal: 8, paddingTop: 4 },
  column: { width: "100%", alignSelf: "center", paddingHorizontal: SCREEN_PADDING },
  wideColumn: { paddingHorizontal: 32 },
  content: { flexGrow: 1, gap: GAP, paddingTop: 4, paddingBottom: GAP },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: GAP,
  },
  title: { flexShrink: 1 },
  footer: { gap: 4, paddingTop: 8 },
});
