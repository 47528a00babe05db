import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SkyText } from "@/src/app/session/sea/SkyText";
import { SessionOverlay } from "@/src/app/session/SessionOverlay";
import { Touchable } from "@/src/components/Touchable";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { selectCatName } from "@/src/store/selectors/common";
import { leaveSession } from "@/src/store/session/finishSession";
import { WIND_DOWN_COLORS } from "@/src/ui/styles/colors";
import { GAP, RADIUS } from "@/src/ui/styles/layout";

import { WindDownText } from "./WindDownText";

export function GoodNightOverlay(): ReactNode {
  const dispatch = useAppDispatch();
  const catName = useAppSelector(selectCatName);

  const header = (
    <SkyText clearHeight={184}>
      <WindDownText role="heading" variant="phase">
        Good night
      </WindDownText>
      <WindDownText>{`${catName} is fast asleep.`}</WindDownText>
    </SkyText>
  );

  return (
    <SessionOverlay header={header}>
      <Touchable label="Done" onPress={() => dispatch(leaveSession())} style={styles.done}>
        <WindDownText variant="bodyBold">Done</WindDownText>
      </Touchable>
    </SessionOverlay>
  );
}

const styles = StyleSheet.create({
  done: {
    justifyContent: "center",
    marginBottom: GAP,
    paddingHorizontal: 40,
    borderRadius: RADIUS.pill,
    backgroundColor: `${WIND_DOWN_COLORS.text}1F`,
  },
});
