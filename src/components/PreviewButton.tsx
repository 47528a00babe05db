import playIcon from "@iconify-icons/mdi/play";
import stopIcon from "@iconify-icons/mdi/stop";
import { type ReactNode, useEffect, useState } from "react";

import { AMBIENT_SOUND_LABELS } from "@/src/constants/ambientSounds";
import { CALL_SOUND_LABELS } from "@/src/constants/sounds";
import { useAppDispatch } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import type { PreviewSound } from "@/src/services/audioService";
import { previewSound } from "@/src/store/session/controls";

import { useIsScreenFocused } from "./artwork/useIsScreenFocused";
import { IconButton } from "./IconButton";

const SOUND_LABELS = { ...CALL_SOUND_LABELS, ...AMBIENT_SOUND_LABELS };
const PLAYING_COLORS = { color: "onPrimary", background: "primary" } as const;
const IDLE_COLORS = { color: "onPrimaryContainer", background: "primaryContainer" } as const;
const QUIET_COLORS = { color: "onSurfaceVariant" } as const;

interface PreviewButtonProps {
  sound: PreviewSound;
  /** Draws no circle until the sound plays, for a button inside a chip. */
  isQuiet?: boolean;
}

/** Plays `sound` until it ends, another sound starts, or the screen is left. */
export function PreviewButton({ sound, isQuiet = false }: PreviewButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const { audio } = useServices();
  const isScreenFocused = useIsScreenFocused();
  const [isPlaying, setIsPlaying] = useState(false);
  const idleColors = isQuiet ? QUIET_COLORS : IDLE_COLORS;

  useEffect(() => {
    if (!isPlaying || !isScreenFocused) return;
    let isCurrent = true;
    void dispatch(previewSound(sound)).then(() => {
      isCurrent = false;
      setIsPlaying(false);
    });
    return () => {
      if (isCurrent) audio.stopPreview();
    };
  }, [audio, dispatch, isPlaying, isScreenFocused, sound]);

  return (
    <IconButton
      label={`${isPlaying ? "Stop" : "Play"} ${SOUND_LABELS[sound].toLowerCase()}`}
      icon={isPlaying ? stopIcon : playIcon}
      {...(isPlaying ? PLAYING_COLORS : idleColors)}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
