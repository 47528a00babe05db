import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { RADIUS } from "@/src/ui/styles/layout";

import { CatFace } from "./artwork/CatFace";

/** The face of the user's cat in a circle. */
export function CatAvatar(): ReactNode {
  const { breed } = useAppSelector(selectAppearance);
  const backgroundColor = useColors().tertiaryContainer;
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <CatFace breed={breed} feeling="softer" size={62} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: 76,
    height: 76,
    borderRadius: RADIUS.pill,
  },
});
