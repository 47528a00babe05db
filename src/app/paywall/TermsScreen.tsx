import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/Button";
import { Screen } from "@/src/components/Screen";
import { Section } from "@/src/components/Section";
import { Text } from "@/src/components/Text";

const TERMS = {
  "What is free":
    "Calls, three breaths, quick sessions, Wind down, your last 7 days, the short letter and the widget are free. There is no account and there are no ads.",
  Yearly:
    "Your store account is charged when you confirm. The plan renews each year at the price that the store shows, unless you cancel at least 24 hours before the year ends. You can cancel in the store's subscription settings, and you keep Plus until the paid year is over. Deleting the app does not cancel it.",
  "Free trial":
    "The store decides who is offered a trial, and how long it lasts. A trial becomes a paid year unless you cancel at least 24 hours before it ends.",
  Lifetime: "You pay once, and nothing renews.",
  "Restoring and refunds":
    "A purchase belongs to the store account that made it. Restore brings it to your other devices on that account. It does not carry over to another store or to the browser. The store handles payments and refunds under its own terms, and a refund ends Plus.",
  "When Plus ends":
    "Settings return to the free ones, and nothing is deleted. Your cat's look, your patterns and your whole Journey come back if you buy Plus again.",
  "Your health":
    "Purrtide is not a medical device and gives no medical advice. If a breathing exercise makes you feel unwell, stop.",
};

export default function TermsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Terms" onBack={navigation.goBack}>
      {Object.entries(TERMS).map(([title, text]) => (
        <Section key={title} title={title}>
          <Text color="onSurfaceVariant" style={styles.paragraph}>
            {text}
          </Text>
        </Section>
      ))}
      <Button
        label="Read about privacy"
        variant="tonal"
        onPress={() => navigation.navigate("Privacy")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginTop: -6, marginBottom: 4 },
});
