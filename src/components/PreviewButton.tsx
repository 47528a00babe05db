import playIcon from "@iconify-icons/mdi/play";
import stopIcon from "@iconify-icons/mdi/stop";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AMBIENT_SOUND_LABELS } from "@/src/constants/ambientSounds";
import { CALL_SOUND_LABELS } from "@/src/constants/sounds";
import { useAppDispatch } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { useServices } from "@/src/hooks/useServices";
import type { PreviewSound } from "@/src/services/audioService";
import { previewSound } from "@/src/store/session/controls";
import { RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

import { useIsScreenFocused } from "./artwork/useIsScreenFocused";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SOUND_LABELS = { ...CALL_SOUND_LABELS, ...AMBIENT_SOUND_LABELS };

const LOOKS = {
  playing: { icon: stopIcon, content: "onPrimary", background: "primary" },
  idle: { icon: playIcon, content: "onPrimaryContainer", background: "primaryContainer" },
  quiet: { icon: playIcon, content: "onSurfaceVariant", background: null },
} as const;

/** While `isPlaying`, plays `sound` until it ends, another sound starts, or the screen is left. */
function usePreview(sound: PreviewSound): { isPlaying: boolean; toggle(): void } {
  const dispatch = useAppDispatch();
  const { audio } = useServices();
  const isScreenFocused = useIsScreenFocused();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying || !isScreenFocused) return;
    let hasEnded = false;
    void dispatch(previewSound(sound)).then(() => {
      hasEnded = true;
      setIsPlaying(false);
    });
    return () => {
      if (!hasEnded) audio.stopPreview();
    };
  }, [audio, dispatch, isPlaying, isScreenFocused, sound]);

  return { isPlaying, toggle: () => setIsPlaying(!isPlaying) };
}

interface PreviewButtonProps {
  sound: PreviewSound;
  /** Drawn beside the circle. Without it, the button is named like "Play soft purr". */
  label?: string;
  /** Draws no circle until the sound plays, for a button inside a chip. */
  isQuiet?: boolean;
}

export function PreviewButton({ sound, label, isQuiet = false }: PreviewButtonProps): ReactNode {
  const colors = useColors();
  const { isPlaying, toggle } = usePreview(sound);
  const idleLook = isQuiet ? LOOKS.quiet : LOOKS.idle;
  const { icon, content, background } = isPlaying ? LOOKS.playing : idleLook;
  const defaultLabel = `${isPlaying ? "Stop" : "Play"} ${SOUND_LABELS[sound].toLowerCase()}`;

  return (
    <Touchable label={label ?? defaultLabel} onPress={toggle} style={styles.button}>
      <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={20} color={content} />
      </View>
      {label !== undefined && (
        <Text variant="bodyBold" color="primary" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SMALL_GAP,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
