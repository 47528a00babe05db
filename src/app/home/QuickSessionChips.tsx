import monitorIcon from "@iconify-icons/mdi/monitor";
import phoneIcon from "@iconify-icons/mdi/phone-outline";
import swapIcon from "@iconify-icons/mdi/swap-horizontal";
import nightIcon from "@iconify-icons/mdi/weather-night";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, type IconSource } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { QUICK_PRESET_IDS, QUICK_PRESETS, type QuickPresetId } from "@/src/constants/quickPresets";
import { useAppDispatch } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { startSession } from "@/src/store/session/startSession";
import { RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

const PRESET_ICONS: Record<QuickPresetId, IconSource> = {
  beforeCall: phoneIcon,
  cantSleep: nightIcon,
  screenBreak: monitorIcon,
  betweenTasks: swapIcon,
};

/** Below this window width at font scale 1, the longest title needs the compact style. */
const COMPACT_WIDTH = 360;
/** Below this window width at font scale 1, each chip takes a whole row. */
const SINGLE_COLUMN_WIDTH = 300;

export function QuickSessionChips(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const isSingleColumn = fontScale > 1.3 || width / fontScale < SINGLE_COLUMN_WIDTH;
  const isCompact = !isSingleColumn && width / fontScale < COMPACT_WIDTH;
  const chipStyle = [
    styles.chip,
    isCompact && styles.compactChip,
    isSingleColumn && styles.fullWidthChip,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  ];

  return (
    <View style={styles.grid}>
      {QUICK_PRESET_IDS.map((quickPreset) => (
        <Touchable
          key={quickPreset}
          label={QUICK_PRESETS[quickPreset].title}
          onPress={() => dispatch(startSession({ kind: "quick", quickPreset, source: "home" }))}
          style={chipStyle}
        >
          <Icon icon={PRESET_ICONS[quickPreset]} size={20} color="secondary" />
          <Text variant="smallBold" style={[styles.title, !isCompact && styles.regularTitle]}>
            {QUICK_PRESETS[quickPreset].title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
  chip: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "row",
    alignItems: "center",
    gap: SMALL_GAP,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  compactChip: { gap: 5, paddingLeft: 8 },
  fullWidthChip: { flexBasis: "100%" },
  title: { flexShrink: 1 },
  regularTitle: { fontSize: 15 },
});
