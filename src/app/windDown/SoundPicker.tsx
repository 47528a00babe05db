import bugIcon from "@iconify-icons/mdi/bug-outline";
import dotsIcon from "@iconify-icons/mdi/blur";
import fireIcon from "@iconify-icons/mdi/fire";
import musicIcon from "@iconify-icons/mdi/music-note";
import treeIcon from "@iconify-icons/mdi/pine-tree";
import waterIcon from "@iconify-icons/mdi/water-outline";
import wavesIcon from "@iconify-icons/mdi/waves";
import rainIcon from "@iconify-icons/mdi/weather-pouring";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PlusBadge } from "@/src/components/Badge";
import { Icon, type IconSource } from "@/src/components/Icon";
import { PreviewButton } from "@/src/components/PreviewButton";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { AMBIENT_SOUND_LABELS } from "@/src/constants/ambientSounds";
import { AMBIENT_SOUNDS, type AmbientSound } from "@/src/constants/sounds";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { selectIsPlus, selectWindDownSettings } from "@/src/store/selectors/effectiveSettings";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";
import { GAP, RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

/** At font scale 1, the longest label fits in this width with its icon and preview button. */
const MIN_CHIP_WIDTH = 156;
/** The width of the list on the smallest phone. */
const FULL_ROW_WIDTH = 280;

const SOUND_ICONS: Record<AmbientSound, IconSource> = {
  rain: rainIcon,
  fireplace: fireIcon,
  crickets: bugIcon,
  forest: treeIcon,
  stream: waterIcon,
  softMusic: musicIcon,
  whiteNoise: dotsIcon,
};

/** `sound` is `null` for the waves alone. */
function SoundChip({ sound }: { sound: AmbientSound | null }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isPlus = useAppSelector(selectIsPlus);
  const isSelected = useAppSelector(selectWindDownSettings).ambientSound === sound;
  const isLocked = sound !== null && !isPlus;
  const label = sound ? AMBIENT_SOUND_LABELS[sound] : "Waves only";
  const contentColor = isSelected ? "onPrimaryContainer" : "onSurface";
  const chipStyle = {
    minWidth: Math.min(MIN_CHIP_WIDTH * fontScale, FULL_ROW_WIDTH),
    backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
    borderColor: isSelected ? colors.primary : colors.outlineVariant,
  };

  function handlePress(): void {
    if (isLocked) navigation.navigate("Paywall");
    // Without Plus, the stored sound stays for when Plus returns.
    else if (isPlus) dispatch(preferencesChanged({ ambientSound: sound }));
  }

  return (
    <View style={[styles.chip, chipStyle]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={isLocked ? `${label}, Plus` : label}
        onPress={handlePress}
        style={styles.choice}
      >
        <Icon icon={sound ? SOUND_ICONS[sound] : wavesIcon} size={18} color={contentColor} />
        <Text variant="smallBold" color={contentColor} style={styles.chipLabel}>
          {label}
        </Text>
      </Touchable>
      {sound && <PreviewButton sound={sound} isQuiet />}
    </View>
  );
}

export function SoundPicker(): ReactNode {
  const isPlus = useAppSelector(selectIsPlus);
  return (
    <View style={styles.picker}>
      {!isPlus && (
        <View style={styles.header}>
          <Text variant="small" color="onSurfaceVariant" style={styles.label}>
            Add a sound under the waves
          </Text>
          <PlusBadge />
        </View>
      )}
      <View role="radiogroup" aria-label="Sound" style={styles.chips}>
        {[null, ...AMBIENT_SOUNDS].map((sound) => (
          <SoundChip key={sound ?? "none"} sound={sound} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SMALL_GAP },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SMALL_GAP,
    paddingHorizontal: 17,
  },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    // At most two to a row, so that the eight chips form an even grid.
    flexBasis: "40%",
    flexGrow: 1,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  choice: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: GAP,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
  // It may reach into the preview button's padding.
  chipLabel: { flexShrink: 1, marginRight: -10 },
});
