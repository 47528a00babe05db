import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useColors } from "@/src/hooks/useColors";
import { CARD_PADDING, RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";
import { TYPE_STYLES } from "@/src/ui/styles/typography";

import { Text } from "./Text";

/** The field has one line, which would cut off a larger placeholder or link code. */
const MAX_FONT_SCALE = 1.3;

export interface TextFieldProps extends TextInputProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  error?: string | null;
  counter?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  counter,
  style,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : restingColor;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={[styles.box, { borderColor, backgroundColor: colors.surface }]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.onSurface }, style]}
          {...props}
        />
        {counter !== undefined && (
          <Text
            variant="small"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color={error ? "error" : "onSurfaceVariant"}
          >
            {counter}
          </Text>
        )}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="small" color="error" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SMALL_GAP,
    paddingHorizontal: CARD_PADDING,
    borderWidth: 2,
    borderRadius: RADIUS.chip + 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    fontFamily: TYPE_STYLES.heading.fontFamily,
    fontSize: TYPE_STYLES.heading.fontSize,
    // The border of the box shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  error: { paddingHorizontal: 4 },
});
