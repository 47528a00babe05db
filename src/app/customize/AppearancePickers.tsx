import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";

import { CatFace } from "@/src/components/artwork/CatFace";
import { CUSHION_THUMBNAILS, ROOM_THUMBNAILS } from "@/src/components/artwork/thumbnails";
import { type Appearance, BREEDS, CUSHIONS, ROOMS } from "@/src/constants/appearance";

import { OptionPicker } from "./OptionPicker";

const BREED_LABELS = {
  ginger: "Ginger",
  grey: "Grey tabby",
  tuxedo: "Tuxedo",
  calico: "Calico",
  siamese: "Siamese",
  black: "Black",
};
const CUSHION_LABELS = { sage: "Sage", mustard: "Mustard", terracotta: "Terracotta", plum: "Plum" };
const ROOM_LABELS = {
  seaside: "Seaside",
  library: "Library",
  greenhouse: "Greenhouse",
  winter: "Winter",
};

interface AppearancePickersProps {
  appearance: Appearance;
  isNight: boolean;
  /** Stands beside each picker's title. */
  badge: ReactNode;
  onChange: (changes: Partial<Appearance>) => void;
}

export function AppearancePickers({
  appearance,
  isNight,
  badge,
  onChange,
}: AppearancePickersProps): ReactNode {
  return (
    <>
      <OptionPicker
        title="Breed"
        badge={badge}
        options={BREEDS}
        labels={BREED_LABELS}
        value={appearance.breed}
        onChange={(breed) => onChange({ breed })}
        renderPicture={(breed) => <CatFace breed={breed} feeling="same" size={56} />}
      />
      <OptionPicker
        title="Cushion"
        badge={badge}
        options={CUSHIONS}
        labels={CUSHION_LABELS}
        value={appearance.cushion}
        onChange={(cushion) => onChange({ cushion })}
        renderPicture={(cushion) => (
          <Image aria-hidden source={CUSHION_THUMBNAILS[cushion]} style={styles.cushion} />
        )}
      />
      <OptionPicker
        title="Room"
        badge={badge}
        options={ROOMS}
        labels={ROOM_LABELS}
        value={appearance.room}
        onChange={(room) => onChange({ room })}
        renderPicture={(room) => (
          <Image
            aria-hidden
            source={ROOM_THUMBNAILS[room][isNight ? "night" : "day"]}
            style={styles.room}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cushion: { width: 66, height: 19 },
  room: { position: "absolute", width: "100%", height: "100%" },
});
