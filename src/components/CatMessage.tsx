import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Appearance } from "@/src/constants/appearance";
import { useAppSelector } from "@/src/hooks/store";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { GAP } from "@/src/ui/styles/layout";

import { Cat } from "./artwork/Cat";
import { Text } from "./Text";

const MAX_CAT_WIDTH = 300;

interface CatMessageProps {
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error or waiting state: the cat above a message, centred in the free space. */
export function CatMessage(props: CatMessageProps): ReactNode {
  return <CatMessageLayout appearance={useAppSelector(selectAppearance)} {...props} />;
}

/** `CatMessage` for a screen without a store. */
export function CatMessageLayout({
  appearance: { breed, cushion },
  title,
  message,
  children,
}: CatMessageProps & { appearance: Appearance }): ReactNode {
  const { width, height } = useWindowDimensions();
  const catWidth = Math.min(MAX_CAT_WIDTH, width * 0.75, height * 0.4);

  return (
    <View style={styles.container}>
      <View style={styles.cat}>
        <Cat breed={breed} cushion={cushion} width={catWidth} eyes="closed" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 330,
    gap: GAP,
    paddingBottom: 40,
  },
  cat: { alignItems: "center" },
  actions: { gap: 4, marginTop: 8 },
});
