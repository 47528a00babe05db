import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Cat } from "@/src/components/artwork/Cat";
import { CAT_ASPECT_RATIO } from "@/src/components/artwork/catGeometry";
import type { CatEyes } from "@/src/components/artwork/CatFigure";
import { useRoomProps } from "@/src/hooks/useRoomProps";

/** Below this width the cat is not drawn, and the step's content keeps the space. */
const MIN_CAT_WIDTH = 72;
const MAX_WIDTH_RATIO = 0.8;
const MAX_CAT_WIDTH = 420;

/** The cat, as large as the height that the step's content leaves free. */
export function FlexibleCat({ eyes }: { eyes: CatEyes }): ReactNode {
  const { breed, cushion } = useRoomProps().appearance;
  const [catWidth, setCatWidth] = useState(0);

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setCatWidth(
          Math.min(MAX_CAT_WIDTH, layout.width * MAX_WIDTH_RATIO, layout.height * CAT_ASPECT_RATIO),
        )
      }
    >
      {catWidth >= MIN_CAT_WIDTH && (
        <View style={styles.cat}>
          <Cat breed={breed} cushion={cushion} width={catWidth} eyes={eyes} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, maxHeight: 360 },
  cat: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
