import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import type { RootStackParamList } from "@/src/app/navigation/routes";
import { Cat } from "@/src/components/artwork/Cat";
import { Screen } from "@/src/components/Screen";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useIsWideLayout } from "@/src/hooks/useIsWideLayout";
import { selectVisibleLetter } from "@/src/store/letters/selectors";
import { markLetterOpened } from "@/src/store/letters/thunks";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { GAP } from "@/src/ui/styles/layout";

import { FirstLetterMessage } from "./FirstLetterMessage";
import { LetterLinks } from "./LetterLinks";
import { LetterPaper } from "./LetterPaper";

export default function LetterScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<RootStackParamList, "Letter">>();
  const letter = useAppSelector((state) => selectVisibleLetter(state, params?.weekStart));
  const { breed, cushion } = useAppSelector(selectAppearance);
  const isWide = useIsWideLayout();
  // The paper must be lighter than what is behind it.
  const background = useTheme().dark ? "background" : "surfaceVariant";
  const weekStart = letter?.weekStart;

  useEffect(() => {
    if (weekStart) dispatch(markLetterOpened(weekStart));
  }, [dispatch, weekStart]);

  return (
    <Screen onBack={navigation.goBack} background={background} hasColumns>
      {letter ? (
        <View style={isWide ? styles.row : styles.stack}>
          <View style={isWide && styles.paperColumn}>
            <LetterPaper {...letter} />
          </View>
          <View style={[styles.stack, isWide && styles.sideColumn]}>
            <View style={isWide ? styles.centeredCat : styles.cat}>
              <Cat breed={breed} cushion={cushion} width={isWide ? 300 : 240} eyes="closed" />
            </View>
            <LetterLinks />
          </View>
        </View>
      ) : (
        <FirstLetterMessage />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP, marginTop: 4 },
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 40, paddingBottom: 32 },
  paperColumn: { flex: 3 },
  sideColumn: { flex: 2 },
  cat: { alignItems: "flex-end" },
  centeredCat: { alignItems: "center" },
});
