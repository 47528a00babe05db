import laptopIcon from "@iconify-icons/mdi/laptop";
import type { ReactNode } from "react";

import { ListCard } from "@/src/components/Card";
import { Notice } from "@/src/components/Notice";
import { PreviewButton } from "@/src/components/PreviewButton";
import { RadioRow } from "@/src/components/RadioRow";
import { Section } from "@/src/components/Section";
import { Text } from "@/src/components/Text";
import { CALL_SOUND_LABELS, CALL_SOUNDS } from "@/src/constants/sounds";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { callSettingsChanged } from "@/src/store/slices/callSettingsSlice";

export function SoundSection(): ReactNode {
  const dispatch = useAppDispatch();
  const isDesktop = useServices().device.kind === "desktop";
  const selectedSound = useAppSelector((state) => state.callSettings.sound);

  return (
    <Section title="Sound">
      <ListCard role="radiogroup" aria-label="Call sound">
        {CALL_SOUNDS.map((sound) => (
          <RadioRow
            key={sound}
            title={CALL_SOUND_LABELS[sound]}
            badge={
              sound === "sleepyPurr" && (
                <Text variant="small" color="onSurfaceVariant">
                  Played twice
                </Text>
              )
            }
            isSelected={sound === selectedSound}
            onPress={() => dispatch(callSettingsChanged({ sound }))}
            action={sound !== "silent" && <PreviewButton sound={sound} />}
          />
        ))}
      </ListCard>
      {isDesktop && (
        <Notice
          icon={laptopIcon}
          tone="neutral"
          message="On a computer, calls use the system's notification sound. Silent stays silent."
        />
      )}
    </Section>
  );
}
