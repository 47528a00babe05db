import clockIcon from "@iconify-icons/mdi/clock-outline";
import cloudOffIcon from "@iconify-icons/mdi/cloud-off-outline";
import infoIcon from "@iconify-icons/mdi/information-outline";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { Text } from "@/src/components/Text";
import { BILLING_MESSAGES } from "@/src/lib/billing/messages";
import { getOfferTexts, type PlanKind } from "@/src/lib/billing/offers";
import { SMALL_GAP } from "@/src/ui/styles/layout";

import { PaywallActions } from "./PaywallActions";
import { PlanOption, PlanOptionPlaceholder } from "./PlanOption";
import { usePurchaseFlow } from "./usePurchaseFlow";

const PLAN_KINDS: PlanKind[] = ["yearly", "lifetime"];

function ResultNotice({ result }: { result: keyof typeof BILLING_MESSAGES }): ReactNode {
  const message = BILLING_MESSAGES[result];
  if (result === "failed") return <Notice icon={cloudOffIcon} tone="error" message={message} />;
  return <Notice icon={result === "pending" ? clockIcon : infoIcon} message={message} isAlert />;
}

export function PurchaseForm(): ReactNode {
  const { offers, activity, result, reloadOffers, purchase, restore } = usePurchaseFlow();
  const [selectedKind, setSelectedKind] = useState<PlanKind>("yearly");
  const texts = offers && getOfferTexts(selectedKind, offers[selectedKind]);
  const isLoading = activity === "loading";

  return (
    <>
      {isLoading && (
        <View style={styles.options}>
          <PlanOptionPlaceholder />
          <PlanOptionPlaceholder />
        </View>
      )}
      {offers && (
        <View role="radiogroup" aria-label="Plan" style={styles.options}>
          {PLAN_KINDS.map((kind) => (
            <PlanOption
              key={kind}
              kind={kind}
              offer={offers[kind]}
              isSelected={kind === selectedKind}
              onPress={() => !activity && setSelectedKind(kind)}
            />
          ))}
        </View>
      )}
      {result && <ResultNotice result={result} />}
      <PaywallActions
        restoreButton={
          <Button
            label="Restore"
            variant="text"
            isBusy={activity === "restoring"}
            isDisabled={isLoading || activity === "purchasing"}
            onPress={restore}
          />
        }
      >
        {texts ? (
          <Button
            label={texts.buttonLabel}
            isBusy={activity === "purchasing"}
            isDisabled={activity === "restoring"}
            onPress={() => purchase(selectedKind)}
          />
        ) : (
          <Button
            label={isLoading ? "Asking the store" : "Try again"}
            isBusy={isLoading}
            isDisabled={activity === "restoring"}
            onPress={reloadOffers}
          />
        )}
        <Text variant="caption" color="onSurfaceVariant" isCentered style={styles.terms}>
          {texts && `${texts.terms}\n`}Calls, three breaths and Wind down stay free.
        </Text>
      </PaywallActions>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SMALL_GAP },
  // Three lines, so that the button stays in place when the plan changes.
  terms: { minHeight: 48 },
});
