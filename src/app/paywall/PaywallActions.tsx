import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/src/components/Button";
import { SMALL_GAP } from "@/src/ui/styles/layout";

interface PaywallActionsProps {
  /** Stands before the Terms and Privacy links. */
  restoreButton?: ReactNode;
  children: ReactNode;
}

/** The buttons at the end of the Paywall, above its links. */
export function PaywallActions({ restoreButton, children }: PaywallActionsProps): ReactNode {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  return (
    <View style={height >= width && styles.atBottom}>
      <View style={styles.buttons}>{children}</View>
      <View style={styles.links}>
        {restoreButton}
        <Button label="Terms" variant="text" onPress={() => navigation.navigate("Terms")} />
        <Button label="Privacy" variant="text" onPress={() => navigation.navigate("Privacy")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  atBottom: { marginTop: "auto" },
  buttons: { gap: SMALL_GAP },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
