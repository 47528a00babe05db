import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { RADIUS, SCREEN_PADDING, SMALL_GAP } from "@/src/ui/styles/layout";

const GRID_TILE_WIDTH = 93;
/** Fits the longest label at font scale 1, and lets a fifth tile show at the edge of a phone. */
const STRIP_TILE_WIDTH = 74;

interface OptionPickerProps<Option extends string> {
  title: string;
  /** Stands beside the title. */
  badge?: ReactNode;
  options: readonly Option[];
  labels: Record<Option, string>;
  value: Option;
  onChange: (option: Option) => void;
  renderPicture: (option: Option) => ReactNode;
}

/** A radio group of picture tiles. They scroll sideways below the room and wrap beside it. */
export function OptionPicker<Option extends string>({
  title,
  badge,
  options,
  labels,
  value,
  onChange,
  renderPicture,
}: OptionPickerProps<Option>): ReactNode {
  const colors = useColors();
  const { width, height, fontScale } = useWindowDimensions();
  const isGrid = width > height;
  const tileWidth = Math.max(isGrid ? GRID_TILE_WIDTH : 0, STRIP_TILE_WIDTH * fontScale);

  const tiles = options.map((option) => {
    const isSelected = option === value;
    const borderStyle = isSelected
      ? { borderColor: colors.primary, borderWidth: 2.5 }
      : { borderColor: colors.outlineVariant, borderWidth: 1 };
    return (
      <Touchable
        key={option}
        role="radio"
        label={labels[option]}
        aria-checked={isSelected}
        onPress={() => onChange(option)}
        style={[styles.option, { width: tileWidth, flexGrow: isGrid ? 0 : 1 }]}
      >
        <View style={[styles.tile, { backgroundColor: colors.surface }]}>
          {renderPicture(option)}
          <View style={[StyleSheet.absoluteFill, styles.border, borderStyle]} />
        </View>
        <Text variant="captionBold" color={isSelected ? "onSurface" : "onSurfaceVariant"}>
          {labels[option]}
        </Text>
      </Touchable>
    );
  });

  return (
    <View role="radiogroup" aria-label={title} style={styles.picker}>
      <View style={styles.titleLine}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {badge}
      </View>
      {isGrid ? (
        <View style={styles.grid}>{tiles}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {tiles}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SMALL_GAP },
  titleLine: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
  strip: { marginHorizontal: -SCREEN_PADDING },
  stripContent: { flexGrow: 1, gap: SMALL_GAP, paddingHorizontal: SCREEN_PADDING },
  option: { alignItems: "center", gap: 4, borderRadius: RADIUS.chip },
  tile: {
    alignSelf: "stretch",
    height: 70,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.chip,
  },
  border: { borderRadius: RADIUS.chip },
});
